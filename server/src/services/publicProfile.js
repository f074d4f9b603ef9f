import { getAreaName } from '../geodata/regions.js';
import { translateText } from '../i18n/translate.js';

/** `displayName` is null for a deleted rider, who is named in the reader's `language`. */
export function presentDisplayName(displayName, language) {
  return displayName ?? translateText(language, 'deletedDisplayName');
}

/** The profile fields that are visible to every rider. */
export function presentPublicProfile(row, language) {
  return {
    userId: row.userId,
    displayName: presentDisplayName(row.displayName, language),
    photoId: row.photoId,
    areaName: getAreaName(row, language),
    paceRange: row.paceRange,
  };
}
