import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 250;

/** A search box's props, and the term to send once typing pauses. */
export function useSearch() {
  const [value, onChangeText] = useState('');
  const [settled, setSettled] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return {
    field: { value, onChangeText },
    term: (value && settled.trim()) || undefined,
  };
}
