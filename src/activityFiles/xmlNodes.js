// In fast-xml-parser's `preserveOrder` form an element is `{[name]: children, ':@': attributes}`.

// The patterns bound each field, because Hermes's Date.parse reads month 13 as the next January.
const DATE_PATTERN = /\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])/;
const TIME_PATTERN = /(?:[01]\d|2[0-4]):[0-5]\d(?::[0-5]\d(?:\.\d+)?)?/;
const OFFSET_PATTERN = /Z|UTC|([+-]\d\d):?(\d\d)?/;
const TIMESTAMP_PATTERN = new RegExp(
  `^(${DATE_PATTERN.source})[T ](${TIME_PATTERN.source}) ?(?:${OFFSET_PATTERN.source})?$`,
);

/**
 * Calls `handleElement(name, children, attributes)` for each element, in document order, descending
 * only into the elements that `containerNames` lists.
 */
export function visitElements(nodes, containerNames, handleElement) {
  for (const node of nodes) {
    const [name] = Object.keys(node);
    handleElement(name, node[name], node[':@']);
    if (containerNames.includes(name)) {
      visitElements(node[name], containerNames, handleElement);
    }
  }
}

export function getText(children) {
  return children[0]?.['#text'];
}

/** Returns a function that finds the text of the element `name` in a point's unparsed markup. */
export function createTextFinder(name) {
  const pattern = new RegExp(`<${name}(?:\\s[^<>]*)?>(?:<!\\[CDATA\\[)?([^<\\]]*)`);
  return markup => pattern.exec(markup)?.[1].trim();
}

/** Null for missing, blank or non-numeric text. Some exporters write their locale's decimal comma. */
export function parseNumber(text) {
  const value = text?.trim() ? Number(text.replace(',', '.')) : NaN;
  return Number.isFinite(value) ? value : null;
}

/** Milliseconds since the Unix epoch, or null. A timestamp without an offset is UTC. */
export function parseTimeMs(text = '') {
  const match = TIMESTAMP_PATTERN.exec(text);
  if (!match) {
    return null;
  }
  const [, date, time, offsetHours = '+00', offsetMinutes = '00'] = match;
  const timeMs = Date.parse(`${date}T${time}${offsetHours}:${offsetMinutes}`);
  return Number.isNaN(timeMs) ? null : timeMs;
}
