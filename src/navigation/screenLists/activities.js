import { ActivitiesScreen } from '../../screens/Activities/ActivitiesScreen';
import { ActivityDetailScreen } from '../../screens/ActivityDetail/ActivityDetailScreen';
import { FitnessScreen } from '../../screens/Fitness/FitnessScreen';
import { ImportScreen } from '../../screens/Import/ImportScreen';
import { ManualActivityScreen } from '../../screens/ManualActivity/ManualActivityScreen';
import { EDGE_SWIPE_OPTIONS } from '../screenOptions';

export const activityScreens = [
  { name: 'Activities', component: ActivitiesScreen, isAvailableInOnboarding: true },
  {
    name: 'ActivityDetail',
    component: ActivityDetailScreen,
    options: EDGE_SWIPE_OPTIONS,
    isAvailableInOnboarding: true,
  },
  { name: 'Fitness', component: FitnessScreen },
  { name: 'Import', component: ImportScreen, isAvailableInOnboarding: true },
  { name: 'ManualActivity', component: ManualActivityScreen, isAvailableInOnboarding: true },
];
