import { BattleDetailScreen } from '../../screens/BattleDetail/BattleDetailScreen';
import { NewBattleScreen } from '../../screens/NewBattle/NewBattleScreen';
import { PointsHistoryScreen } from '../../screens/PointsHistory/PointsHistoryScreen';

export const battleScreens = [
  { name: 'BattleDetail', component: BattleDetailScreen },
  { name: 'NewBattle', component: NewBattleScreen },
  { name: 'PointsHistory', component: PointsHistoryScreen },
];
