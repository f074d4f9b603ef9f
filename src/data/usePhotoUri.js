import { api } from './api';

// A photo's id changes with its content, so a cached one is never stale.
const QUERY_OPTIONS = { refetchOnMountOrArgChange: false, refetchOnFocus: false };

/** Undefined until the photo has loaded, and for one that the rider may not see. */
export function usePhotoUri(photoId) {
  return api.endpoints.getPhoto.useQuery({ id: photoId }, QUERY_OPTIONS).currentData?.dataUri;
}
