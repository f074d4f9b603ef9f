import { i18n } from './i18n';

/** The screen reader label of a control that carries a CountBadge: "Inbox, 3 new". */
export function appendBadgeCount(label, badgeCount) {
  return badgeCount ? i18n.t('labelWithNewCount', { label, count: badgeCount }) : label;
}
