import { buildAppUrl, LINK_PATHS } from '../domain/links.js';
import { definePage } from './definePage.js';
import { sendPage } from './sendPage.js';

/** What a browser shows for a link into the app. An id is not secret, so the page reads no data. */
function defineAppLinkPage({ linkPath, textKey, iconName }) {
  return definePage({
    path: `${linkPath}/:id`,
    handle({ request, response }) {
      const appUrl = buildAppUrl(linkPath, request.params.id);
      sendPage(response, 'message', { textKey, iconName, appUrl });
    },
  });
}

export const appLinkPages = [
  defineAppLinkPage({ linkPath: LINK_PATHS.ride, textKey: 'pages.rideLink', iconName: 'bike' }),
  defineAppLinkPage({ linkPath: LINK_PATHS.rider, textKey: 'pages.riderLink', iconName: 'users' }),
];
