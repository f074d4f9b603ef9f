import { useNavigation, useRoute } from '@react-navigation/native';
import Swords from 'lucide-react-native/icons/swords';
import { useTranslation } from 'react-i18next';
import { BattleCard } from '../../components/battles/BattleCard';
import { Button } from '../../components/Button';
import { SegmentedControl } from '../../components/SegmentedControl';
import { EmptyState } from '../../components/states/EmptyState';
import { PagedList } from '../../components/states/PagedList';
import { useBattles } from '../../data/battles/useBattles';
import { ProgressCardSkeleton } from './ProgressCardSkeleton';
import { SectionToolbar } from './SectionToolbar';

const LIST_NAMES = ['pending', 'active', 'finished'];

export function BattlesSection() {
  const { t } = useTranslation('battles');
  const navigation = useNavigation();
  // Navigating to this section replaces the route's params, and so clears the chosen list.
  const { params } = useRoute();
  const hasPendingBattles = useBattles('pending').items.length > 0;
  const listName = params.listName ?? (hasPendingBattles ? 'pending' : 'active');
  const query = useBattles(listName);

  const options = LIST_NAMES.map(value => ({ value, label: t(`lists.${value}.tab`) }));
  const selectList = value => navigation.setParams({ listName: value });
  const newBattleAction = {
    label: t('new.title'),
    icon: Swords,
    onPress: () => {
      selectList(null);
      navigation.navigate('NewBattle');
    },
  };

  const empty = (
    <EmptyState
      illustration="battle"
      title={t(`lists.${listName}.emptyTitle`)}
      message={t('lists.emptyMessage')}
      action={newBattleAction}
    />
  );
  return (
    <>
      <SectionToolbar>
        <SegmentedControl options={options} value={listName} onChange={selectList} />
      </SectionToolbar>
      <PagedList
        key={listName}
        query={query}
        header={query.items.length > 0 && <Button size="small" {...newBattleAction} />}
        renderItem={({ item }) => <BattleCard battle={item} />}
        skeleton={<ProgressCardSkeleton />}
        empty={empty}
      />
    </>
  );
}
