import { useDispatch } from 'react-redux';
import { api } from '../api';
import { useWrite } from '../useWrite';

/** `useWrite` for a write that answers with the ride, whose detail then changes without delay. */
export function useRideWrite(endpoint, { onSuccess, ...options } = {}) {
  const dispatch = useDispatch();

  function handleSuccess(ride) {
    dispatch(api.util.updateQueryData('getRide', { id: ride.id }, () => ride));
    onSuccess?.(ride);
  }

  return useWrite(endpoint, { ...options, onSuccess: handleSuccess });
}
