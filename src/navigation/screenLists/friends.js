import { BlockedRidersScreen } from '../../screens/BlockedRiders/BlockedRidersScreen';
import { FriendsScreen } from '../../screens/Friends/FriendsScreen';
import { RiderScreen } from '../../screens/Rider/RiderScreen';

export const friendScreens = [
  { name: 'Friends', component: FriendsScreen },
  { name: 'Rider', component: RiderScreen, linkPath: 'riders/:userId' },
  { name: 'BlockedRiders', component: BlockedRidersScreen },
];
