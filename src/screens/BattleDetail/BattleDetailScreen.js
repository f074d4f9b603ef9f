import { useTranslation } from 'react-i18next';
import { HeroDetailScreen } from '../../components/screen/HeroDetailScreen';
import { StackScreen } from '../../components/screen/StackScreen';
import { DetailSkeleton } from '../../components/states/DetailSkeleton';
import { QueryContent } from '../../components/states/QueryContent';
import { BattleFooter } from './BattleFooter';
import { BattleHero } from './BattleHero';
import { BattleTerms } from './BattleTerms';
import { DayByDayCard } from './DayByDayCard';
import { useBattleDetail } from './useBattleDetail';

export function BattleDetailScreen({ route: { params } }) {
  const { t } = useTranslation('battles');
  const query = useBattleDetail(params.battleId);

  const battle = query.currentData;

  if (!battle) {
    return (
      <StackScreen title={t('detail.title')}>
        <QueryContent query={query} skeleton={<DetailSkeleton />} />
      </StackScreen>
    );
  }
  const hasActions = !battle.outcome || battle.canRematch;
  return (
    <HeroDetailScreen
      title={t(`titles.${battle.metric}`)}
      hero={<BattleHero battle={battle} />}
      footer={hasActions && <BattleFooter battle={battle} />}
      updatedAt={query.updatedAt}
      onRefresh={query.refetch}
    >
      {battle.rivalDailyTotals.length > 0 && battle.dayCount > 1 && (
        <DayByDayCard battle={battle} />
      )}
      <BattleTerms battle={battle} />
    </HeroDetailScreen>
  );
}
