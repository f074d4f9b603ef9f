import { appLinkPages } from './appLinkPages.js';
import { associationFiles } from './associationFiles.js';

export const pages = [...appLinkPages, ...associationFiles];
