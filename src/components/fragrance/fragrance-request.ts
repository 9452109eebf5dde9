import { router } from 'expo-router';
import { useEffect, useState } from 'react';

/** Another screen's wish for a fragrance that isn't in the collection yet. */
interface FragranceRequest {
  name: string;
  /** Called just before the form goes back to that screen. */
  onAdded: (id: string) => void;
}

// A route's parameters can't carry a function, and would put the name in a browser's history.
let waiting: FragranceRequest | undefined;

export function requestFragrance(request: FragranceRequest): void {
  waiting = request;
  router.push('/fragrances/new');
}

/** The request that opened this form, if one did. No later form gets it. */
export function useFragranceRequest(): FragranceRequest | undefined {
  const [request] = useState(() => waiting);
  useEffect(() => {
    waiting = undefined;
  }, []);
  return request;
}
