import Gauge from 'lucide-react-native/icons/gauge';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import { BattleChanges } from '../battles/BattleChanges';
import { ChallengeCelebration } from '../challenges/ChallengeCelebration';
import { ChallengeChanges } from '../challenges/ChallengeChanges';
import { Notice } from '../Notice';

function PaceChange({ previousSpeedKmh, speedKmh }) {
  const { t } = useTranslation('activities');
  const { formatSpeed } = useFormatters();

  const speed = speedKmh && formatSpeed(speedKmh);
  const previousSpeed = previousSpeedKmh && formatSpeed(previousSpeedKmh);

  if (!speed || speed === previousSpeed) {
    return null;
  }
  return (
    <Notice
      icon={Gauge}
      title={t('progress.pace', { speed })}
      message={t(previousSpeed ? 'progress.paceChanged' : 'progress.firstPace', { previousSpeed })}
    />
  );
}

/** What saving activities changed. `progresses` holds each response's `progress`, oldest first. */
export function ProgressSummary({ progresses }) {
  const challengeChanges = progresses.flatMap(progress => progress.challenges);

  if (progresses.length === 0) {
    return null;
  }
  return (
    <>
      <ChallengeCelebration changes={challengeChanges} />
      <PaceChange
        previousSpeedKmh={progresses[0].fitness.previousSpeedKmh}
        speedKmh={progresses.at(-1).fitness.speedKmh}
      />
      <BattleChanges changes={progresses.flatMap(progress => progress.battles)} />
      <ChallengeChanges changes={challengeChanges} />
    </>
  );
}
