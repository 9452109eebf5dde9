import { startTransition, useEffect, useState } from 'react';

import { nextPaint } from '@/platform/time/next-paint';

/** The value as it was at the last paint, or null before the first: for work that must not delay one. */
export function useAfterPaint<Value extends object | string>(value: Value): Value | null {
  const [painted, setPainted] = useState<Value | null>(null);
  useEffect(() => void nextPaint().then(() => startTransition(() => setPainted(value))), [value]);
  return painted;
}
