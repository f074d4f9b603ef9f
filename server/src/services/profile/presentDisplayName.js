import { translateText } from '../../i18n/translate.js';

/** `displayName` is null for a deleted rider, who is named in the reader's `language`. */
export function presentDisplayName(displayName, language) {
  return displayName ?? translateText(language, 'deletedDisplayName');
}
