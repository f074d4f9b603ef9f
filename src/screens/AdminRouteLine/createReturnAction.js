import { StackActions } from '@react-navigation/native';

/** The navigation action that returns `newLine` to AdminRouteForm. */
export function createReturnAction(newLine) {
  return StackActions.popTo('AdminRouteForm', { newLine }, { merge: true });
}
