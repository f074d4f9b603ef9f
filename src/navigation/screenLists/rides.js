import { MyRidesScreen } from '../../screens/MyRides/MyRidesScreen';
import { RideDetailScreen } from '../../screens/RideDetail/RideDetailScreen';
import { RideParticipantsScreen } from '../../screens/RideParticipants/RideParticipantsScreen';

export const rideScreens = [
  { name: 'RideDetail', component: RideDetailScreen, linkPath: 'rides/:rideId' },
  { name: 'RideParticipants', component: RideParticipantsScreen },
  { name: 'MyRides', component: MyRidesScreen },
];
