import { UNSUBSCRIBE_PATH } from '../domain/links.js';
import {
  getSubscriptionByToken,
  unsubscribeByToken,
} from '../services/notifications/unsubscribe.js';
import { definePage } from './definePage.js';
import { sendPage } from './sendPage.js';

function sendUnsubscribedPage(response) {
  sendPage(response, 'message', { textKey: 'pages.unsubscribed', iconName: 'mail-check' });
}

export const unsubscribePages = [
  // Mail scanners follow links, so GET only shows the form.
  definePage({
    path: UNSUBSCRIBE_PATH,
    async handle({ database, request, response }) {
      const { isActive } = await getSubscriptionByToken(database, request.query.token);
      return isActive ? sendPage(response, 'unsubscribe') : sendUnsubscribedPage(response);
    },
  }),
  definePage({
    method: 'post',
    path: UNSUBSCRIBE_PATH,
    async handle({ database, request, response }) {
      await unsubscribeByToken(database, request.query.token);
      sendUnsubscribedPage(response);
    },
  }),
];
