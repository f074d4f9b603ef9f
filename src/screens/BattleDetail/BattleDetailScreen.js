import { useTranslation } from 'react-i18next';
import { isBattleUpcoming } from '../../components/battles/battleStatus';
import { WinRankingNotice } from '../../components/battles/WinRankingNotice';
import { Notice } from '../../components/Notice';
import { HeroDetailScreen } from '../../components/screen/HeroDetailScreen';
import { DetailErrorScreen } from '../../components/states/DetailErrorScreen';
import { useNavigationActions } from '../../components/useNavigationActions';
import { isUnavailable } from '../../data/apiErrors';
import { BattleFooter } from './BattleFooter';
import { BattleHero } from './BattleHero';
import { BattleSkeleton } from './BattleSkeleton';
import { BattleTerms } from './BattleTerms';
import { DayByDayCard } from './DayByDayCard';
import { UnsyncedRidesNotice } from './UnsyncedRidesNotice';
import { useBattleDetail } from './useBattleDetail';

export function BattleDetailScreen({ route: { params } }) {
  const { t } = useTranslation('battles');
  const query = useBattleDetail(params.battleId);
  const { seeChallenges } = useNavigationActions();

  const battle = isUnavailable(query.error) ? undefined : query.currentData;

  if (!battle && (query.isFetching || !query.error)) {
    return <BattleSkeleton title={t('detail.title')} />;
  }
  if (!battle) {
    return <DetailErrorScreen title={t('detail.title')} query={query} />;
  }
  const hasActions = battle.outcome ? battle.canRematch : !isBattleUpcoming(battle);
  const hasChart = battle.rivalDailyTotals.length > 1 && battle.ownValue + battle.rivalValue > 0;
  return (
    <HeroDetailScreen
      title={t(`titles.${battle.metric}`)}
      hero={<BattleHero battle={battle} />}
      footer={hasActions && <BattleFooter battle={battle} />}
      updatedAt={query.updatedAt}
      onRefresh={query.refetch}
    >
      {battle.shortfall > 0 && (
        <Notice tone="warning" message={t('accept.howToEarn')} action={seeChallenges} />
      )}
      <UnsyncedRidesNotice battle={battle} />
      <WinRankingNotice battle={battle} />
      {hasChart && <DayByDayCard battle={battle} />}
      <BattleTerms battle={battle} />
    </HeroDetailScreen>
  );
}
