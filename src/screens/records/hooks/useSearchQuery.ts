import { useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';

const SEARCH_DEBOUNCE_MS = 200;

interface SearchQuery {
  typedText: string;
  /** typedText, trimmed and debounced. Clearing it takes effect at once. */
  query: string;
  changeText: (text: string) => void;
}

export function useSearchQuery(): SearchQuery {
  const [typedText, setTypedText] = useState('');
  const [query, setQuery] = useState('');
  const setQueryDebounced = useDebouncedCallback(setQuery, SEARCH_DEBOUNCE_MS);

  function changeText(text: string): void {
    setTypedText(text);
    setQueryDebounced(text.trim());
    if (text === '') setQueryDebounced.flush();
  }

  return { typedText, query, changeText };
}
