import { useState } from 'react';
import { useDebounce } from 'use-debounce';

const DEBOUNCE_MS = 250;

/** The state of a SearchField. `query` is its trimmed text, updated after a pause in typing. */
export function useSearchText() {
  const [searchText, setSearchText] = useState('');
  const [query] = useDebounce(searchText.trim(), DEBOUNCE_MS);

  return { searchText, setSearchText, query };
}
