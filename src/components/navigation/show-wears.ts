import { router } from 'expo-router';

import type { Day } from '@/domain/model';
import { newId } from '@/platform/ids';

interface WearSubject {
  /** A container, which stands for all those of its scent. */
  scentOf?: string;
  /** Exactly these containers, layered; with `byScent`, any containers of their scents. */
  combination?: readonly string[];
  byScent?: boolean;
  from?: Day | null;
  to?: Day | null;
}

/** Opens the Wear Log on these wears alone, from any screen. */
export function showWears({ combination, byScent, ...rest }: WearSubject): void {
  const filters = { ...rest, combination: combination?.join(','), byScent: byScent && '1' };
  const params = {
    ...Object.fromEntries(Object.entries(filters).filter(([, value]) => value)),
    // The log starts afresh with each visit: no search, other filter or calendar jump.
    visit: newId(),
  };
  const open = router.canDismiss() ? router.dismissTo : router.navigate;
  open({ pathname: '/wears', params });
}
