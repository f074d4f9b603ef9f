import { RouteDetailScreen } from '../../screens/RouteDetail/RouteDetailScreen';
import { RouteFullMapScreen } from '../../screens/RouteFullMap/RouteFullMapScreen';

export const routeScreens = [
  { name: 'RouteDetail', component: RouteDetailScreen, linkPath: 'routes/:routeId' },
  { name: 'RouteFullMap', component: RouteFullMapScreen },
];
