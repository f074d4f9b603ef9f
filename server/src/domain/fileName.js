const DEFAULT_BASE_NAME = 'ashinami';

/** Builds a name that is valid on every file system from a title that a rider typed. */
export function buildFileName(title, extension) {
  const words = title.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? [DEFAULT_BASE_NAME];
  return `${words.join('-')}.${extension}`;
}
