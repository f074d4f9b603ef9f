import { useSelector } from 'react-redux';
import { api } from './api';

/** True while the app is in the foreground. ConnectivityMonitor keeps this state current. */
export function useIsAppActive() {
  return useSelector(state => state[api.reducerPath].config.focused);
}
