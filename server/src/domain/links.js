/** The first path segment of each link that opens the app. The app and its manifest repeat them. */
export const LINK_PATHS = { sharedRide: '/r', ride: '/rides', rider: '/riders' };

/** The ride's web page, or null when it has none. */
export function buildShareUrl(publicUrl, shareToken) {
  return shareToken ? `${publicUrl}${LINK_PATHS.sharedRide}/${shareToken}` : null;
}

/** Opens a ride in the app. In a browser it shows nothing about the ride. */
export function buildRideUrl(publicUrl, rideId) {
  return `${publicUrl}${LINK_PATHS.ride}/${rideId}`;
}

/** A browser does not open a same-origin link in the app, so pages use the custom scheme. */
export function buildAppUrl(linkPath, id) {
  return `ashinami:/${linkPath}/${encodeURIComponent(id)}`;
}

export const UNSUBSCRIBE_PATH = '/unsubscribe';

/** The token is in the query, which is never logged. */
export function buildUnsubscribeUrl(publicUrl, { token, language }) {
  return `${publicUrl}${UNSUBSCRIBE_PATH}?${new URLSearchParams({ token, lang: language })}`;
}
