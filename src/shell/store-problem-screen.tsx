import type { ReactElement } from 'react';

import type { StoreProblem } from '@/store/react/store-provider';

import { ProblemScreen, type Problem } from './problem-screen';

const PROBLEMS: Record<StoreProblem, Problem> = {
  unreadable: {
    icon: 'warning',
    title: 'Your data can’t be opened',
    message:
      'Nothing has been changed or erased. Check that this device has free space and, in a browser, that the window isn’t private. Reinstalling the app or clearing its storage would erase your data.',
  },
  newer: {
    icon: 'lock',
    title: 'Update the app to continue',
    message:
      'Your data was written by a newer version of Fragrance Wear Log. It is untouched, and will open in that version or a later one.',
  },
  otherTab: {
    icon: 'layers',
    title: 'Already open in another tab',
    message:
      'Only one tab can hold your data at a time. Close the other one, and this tab carries on by itself.',
  },
};

export function StoreProblemScreen({
  problem,
  retry,
}: {
  problem: StoreProblem;
  retry: () => void;
}): ReactElement {
  return (
    <ProblemScreen {...PROBLEMS[problem]} onRetry={problem === 'unreadable' ? retry : undefined} />
  );
}
