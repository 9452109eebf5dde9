import { router } from 'expo-router';

import { newId } from '@/platform/ids';

/** A scent is named by any of its containers, and a combination by those that it layers. */
export type WearSubject = { scentOf: string } | { combination: readonly string[] };

/** Opens the Wear Log on these wears alone, from any screen. */
export function showWears(subject: WearSubject): void {
  const params = {
    ...('scentOf' in subject ? subject : { combination: subject.combination.join(',') }),
    // The log starts afresh with each visit: no search, other filter or calendar jump.
    visit: newId(),
  };
  const open = router.canDismiss() ? router.dismissTo : router.navigate;
  open({ pathname: '/wears', params });
}
