import { useEffect, useState, type Dispatch, type SetStateAction } from 'react';

/** State that turns null by itself, `lifetime` milliseconds after it was last set. While that is null, it stays. */
export function useExpiring<Value>(
  lifetime: (value: Value) => number | null,
): [Value | null, Dispatch<SetStateAction<Value | null>>] {
  const [value, setValue] = useState<Value | null>(null);
  const ms = value === null ? null : lifetime(value);
  useEffect(() => {
    if (ms === null) return;
    const timer = setTimeout(() => setValue((now) => (now === value ? null : now)), ms);
    return () => clearTimeout(timer);
  }, [value, ms]);
  return [value, setValue];
}
