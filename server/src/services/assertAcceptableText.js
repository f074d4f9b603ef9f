import { flattenObject } from 'es-toolkit';
import { findObjectionableWord } from '../domain/objectionableWords.js';
import { HttpError } from '../HttpError.js';

/**
 * Refuses an objectionable word in any string of `fields`, at any depth. A string that also occurs
 * in `storedFields` is exempt, so that stored text never blocks an unrelated edit.
 */
export function assertAcceptableText(fields, storedFields = {}) {
  const storedValues = Object.values(flattenObject(storedFields));
  for (const [field, value] of Object.entries(flattenObject(fields))) {
    const isNewText = typeof value === 'string' && !storedValues.includes(value);
    const word = isNewText && findObjectionableWord(value);
    if (word) {
      throw new HttpError(422, 'OBJECTIONABLE_TEXT', { field, values: { word } });
    }
  }
}
