import { readSync } from 'node:fs';

export const PAGE_BYTE_COUNT = 4096;
const CACHED_PAGE_COUNT = 64;

/**
 * Returns `readPage(pageIndex)` for random access to a large file in constant memory. The buffer
 * that it returns is valid until the next call.
 */
export function createPageReader(fileDescriptor) {
  const slots = Array.from({ length: CACHED_PAGE_COUNT }, () => ({
    pageIndex: null,
    page: Buffer.alloc(PAGE_BYTE_COUNT),
  }));

  return function readPage(pageIndex) {
    const slot = slots[pageIndex % CACHED_PAGE_COUNT];
    if (slot.pageIndex !== pageIndex) {
      readSync(fileDescriptor, slot.page, { position: pageIndex * PAGE_BYTE_COUNT });
      slot.pageIndex = pageIndex;
    }
    return slot.page;
  };
}
