import { MyRoutesScreen } from '../../screens/MyRoutes/MyRoutesScreen';
import { RouteEditorScreen } from '../../screens/RouteEditor/RouteEditorScreen';
import { EDGE_SWIPE_OPTIONS } from '../screenOptions';

export const routeEditorScreens = [
  { name: 'MyRoutes', component: MyRoutesScreen },
  { name: 'RouteEditor', component: RouteEditorScreen, options: EDGE_SWIPE_OPTIONS },
];
