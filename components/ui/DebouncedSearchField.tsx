import { type ComponentProps, useEffect, useEffectEvent, useState } from 'react';

import { SearchField } from './SearchField';

const TYPING_DEBOUNCE_MS = 250;

interface DebouncedSearchFieldProps extends Omit<
  ComponentProps<typeof SearchField>,
  'value' | 'onChangeText'
> {
  /** Called with the trimmed text once typing pauses. */
  onSearch: (query: string) => void;
}

/** Holds its own text, so that a keystroke does not re-render the results. */
export function DebouncedSearchField({ onSearch, ...props }: DebouncedSearchFieldProps) {
  const [text, setText] = useState('');
  const search = useEffectEvent(onSearch);
  useEffect(() => {
    const timer = setTimeout(() => search(text.trim()), TYPING_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return <SearchField {...props} value={text} onChangeText={setText} />;
}
