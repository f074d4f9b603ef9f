import { getStateFromPath } from '@react-navigation/native';

const LINK_PREFIX = 'ashinami://';

/**
 * @param {string} url
 * @param {{name: string, linkPath?: string}[]} screens
 * @returns {{name: string, params?: object} | null} null when no screen's `linkPath` matches.
 */
export function resolveLink(url, screens) {
  const [, linkPath] = url.split(LINK_PREFIX);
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
