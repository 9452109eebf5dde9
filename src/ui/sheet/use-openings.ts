import { useState } from 'react';

/** Goes up each time `open` turns true, also if a sheet is reopened before it has left. */
export function useOpenings(open: boolean): number {
  const [last, setLast] = useState({ open, count: 0 });
  if (open === last.open) return last.count;
  const count = last.count + Number(open);
  setLast({ open, count });
  return count;
}
