import { useEffect, useEffectEvent } from 'react';
import { api } from '../../../data/api';
import { usePostResult } from '../../../data/usePostResult';

/** The RideDetail that `fields` would publish, in the shape of a query result. Null sends nothing. */
export function useRidePreview(fields, onError) {
  const preview = usePostResult(api.endpoints.previewRide, fields);
  const handleError = useEffectEvent(onError);

  useEffect(() => {
    if (preview.error) {
      handleError(preview.error);
    }
  }, [preview.error]);

  return preview;
}
