import { accountDeletionPages } from './accountDeletionPages.js';
import { appLinkPages } from './appLinkPages.js';
import { associationFiles } from './associationFiles.js';
import { ridePages } from './ridePages.js';
import { unsubscribePages } from './unsubscribePages.js';

export const pages = [
  ...ridePages,
  ...appLinkPages,
  ...accountDeletionPages,
  ...unsubscribePages,
  ...associationFiles,
];
