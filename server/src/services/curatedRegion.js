import { HttpError } from '../HttpError.js';

export const CURATED_COUNTRY_CODE = 'JP';

export function isCuratedRegion(user) {
  return user.countryCode === CURATED_COUNTRY_CODE;
}

export function assertCuratedRegion(user) {
  if (!isCuratedRegion(user)) {
    throw new HttpError(403, 'REGION_UNAVAILABLE');
  }
}
