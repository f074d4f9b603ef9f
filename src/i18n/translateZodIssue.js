const LIMIT_MESSAGE_KEYS = {
  too_small: { string: 'validation.tooShort', number: 'validation.tooSmall' },
  too_big: { string: 'validation.tooLong', number: 'validation.tooBig' },
};

function getMessageKey({ code, input, origin, format }) {
  if (code === 'invalid_value') {
    return 'validation.choose';
  }
  if ([undefined, null, ''].includes(input)) {
    return 'validation.required';
  }
  if (format === 'email') {
    return 'validation.email';
  }
  return LIMIT_MESSAGE_KEYS[code]?.[origin] ?? 'validation.invalid';
}

/** The message for a zod issue whose schema supplies none. zod's own are written for developers. */
export function translateZodIssue(issue, t) {
  return t(getMessageKey(issue), { limit: issue.minimum ?? issue.maximum });
}
