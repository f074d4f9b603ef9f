import isEqual from 'fast-deep-equal';

function isFieldGroup(value) {
  return value?.constructor === Object;
}

function pickChanges({ body, values, savedValues, sentBody = {} }) {
  const changes = {};
  for (const name of Object.keys(body)) {
    if ([body, values, savedValues].every(fields => isFieldGroup(fields[name]))) {
      const groupChanges = pickChanges({
        body: body[name],
        values: values[name],
        savedValues: savedValues[name],
        sentBody: sentBody[name],
      });
      if (Object.keys(groupChanges).length > 0) {
        changes[name] = groupChanges;
      }
    } else if (name in sentBody || !isEqual(values[name], savedValues[name])) {
      changes[name] = body[name];
    }
  }
  return changes;
}

/**
 * Returns the part of `body` that was changed in a form, so that saving it keeps what others have
 * changed meanwhile. Nested objects are compared field by field, and arrays whole. A field of a
 * failed save stays included after it is reverted, because the server may have stored it.
 *
 * @param {object} body Every field, as the API takes it.
 * @param {object} options
 * @param {object} [options.values] The same fields as the form holds them, if that differs.
 * @param {object} options.savedValues `values` before any change.
 * @param {import('../../data/useWrite').WriteState} options.write The form's save.
 * @param {string[][]} [options.linkedFields] Sets of fields that are valid only together.
 */
export function pickChangedFields(body, { values = body, savedValues, write, linkedFields = [] }) {
  const sentBody = write.isSuccess ? undefined : write.originalArgs?.body;
  const changes = pickChanges({ body, values, savedValues, sentBody });
  const linkedNames = linkedFields.filter(names => names.some(name => name in changes)).flat();
  return { ...Object.fromEntries(linkedNames.map(name => [name, body[name]])), ...changes };
}
