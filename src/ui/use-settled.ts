import { useEffect, useState } from 'react';

/** The last `value` that stayed the same for `ms`. */
export function useSettled<Value>(value: Value, ms: number, initial = value): Value {
  const [settled, setSettled] = useState(initial);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), ms);
    return () => clearTimeout(timer);
  }, [value, ms]);
  return settled;
}
