import { MyRidesScreen } from '../../screens/MyRides/MyRidesScreen';
import { RideDetailScreen } from '../../screens/RideDetail/RideDetailScreen';
import { RideParticipantsScreen } from '../../screens/RideParticipants/RideParticipantsScreen';
import { SharedRideScreen } from '../../screens/SharedRide/SharedRideScreen';
import { EDGE_SWIPE_OPTIONS } from '../screenOptions';

export const rideScreens = [
  {
    name: 'RideDetail',
    component: RideDetailScreen,
    options: EDGE_SWIPE_OPTIONS,
    linkPath: 'rides/:rideId',
  },
  {
    name: 'SharedRide',
    component: SharedRideScreen,
    options: { animation: 'none' },
    linkPath: 'r/:token',
  },
  { name: 'RideParticipants', component: RideParticipantsScreen },
  { name: 'MyRides', component: MyRidesScreen },
];
