import { useSelector } from 'react-redux';
import { selectIsOffline } from './connectivitySlice';

/** True while the phone has no network or the server is unreachable. */
export function useIsOffline() {
  return useSelector(selectIsOffline);
}
