import { getStateFromPath } from '@react-navigation/native';

const SCHEME_PREFIX = 'ashinami://';

/**
 * @param {string} url An `ashinami://` link, or one under `publicUrl`.
 * @param {{screens: {name: string, linkPath?: string}[], publicUrl: string}} options
 * @returns {{name: string, params?: object} | null} null when no screen's `linkPath` matches.
 */
export function resolveLink(url, { screens, publicUrl }) {
  const [, linkPath] = url.replace(`${publicUrl}/`, SCHEME_PREFIX).split(SCHEME_PREFIX);
  if (!linkPath) {
    return null;
  }
  const pathsByName = Object.fromEntries(
    screens.filter(screen => screen.linkPath).map(screen => [screen.name, screen.linkPath]),
  );
  // The query string is dropped, so that a link sets only the parameters that its path declares.
  const route = getStateFromPath(linkPath.split(/[?#]/)[0], { screens: pathsByName })?.routes[0];
  return route && route.name in pathsByName ? { name: route.name, params: route.params } : null;
}
