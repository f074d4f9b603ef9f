import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isBattleUpcoming, isBattleVoid } from '../../components/battles/battleStatus';
import { useBattleFormatters } from '../../components/battles/useBattleFormatters';
import { VersusBar } from '../../components/battles/VersusBar';
import { Column } from '../../components/Column';
import { Divider } from '../../components/Divider';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useProfile } from '../../data/useSession';
import { joinFacts } from '../../i18n/joinFacts';
import { useFormatters } from '../../i18n/useFormatters';
import { BattleSide } from './BattleSide';

function Headline({ battle }) {
  const { t } = useTranslation('battles');
  const { formatDateTime, formatPoints } = useFormatters();
  const { formatTiming } = useBattleFormatters();

  const { outcome, status } = battle;
  const showsPrize = !outcome || outcome === 'won';
  const isVoid = isBattleVoid(battle);
  const isRunning = status === 'active' && !isBattleUpcoming(battle);
  const ending = isRunning && t('timing.ends', { time: formatDateTime(battle.endAt) });

  return (
    <Column gap="none">
      {!isVoid && (
        <Text variant="label" color="textSecondary" align="center">
          {t(`detail.headlines.${outcome ?? 'open'}`)}
        </Text>
      )}
      <Text
        variant="display"
        color={showsPrize ? 'points' : 'text'}
        align="center"
        style={!isVoid && styles.points}
      >
        {isVoid ? t(`outcomes.${outcome}`) : formatPoints(showsPrize ? battle.prize : battle.stake)}
      </Text>
      <Text variant="caption" align="center">
        {joinFacts([ending, formatTiming(battle)])}
      </Text>
    </Column>
  );
}

export function BattleHero({ battle }) {
  const { displayName, photoId } = useProfile();
  const { formatStanding } = useBattleFormatters();

  return (
    <>
      <Headline battle={battle} />
      <Row gap="lg">
        <BattleSide battle={battle} name={displayName} photoId={photoId} isOwn />
        <BattleSide battle={battle} name={battle.rivalName} photoId={battle.rivalPhotoId} />
      </Row>
      {battle.rivalValue === null ? <Divider /> : <VersusBar battle={battle} height={12} />}
      <Text variant="label" align="center" aria-live="polite">
        {formatStanding(battle)}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  points: { fontSize: 46, lineHeight: 54 },
});
