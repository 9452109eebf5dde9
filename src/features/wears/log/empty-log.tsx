import type { ReactElement } from 'react';

import { Button } from '@/ui/controls/button';
import { EmptyState } from '@/ui/screen/empty-state';

interface Props {
  /** What keeps wears out of the list. */
  cause: 'none' | 'filter' | 'jump';
  onShowAll: () => void;
  onToday: () => void;
}

export function EmptyLog({ cause, onShowAll, onToday }: Props): ReactElement {
  switch (cause) {
    case 'none':
      return (
        <EmptyState
          icon="log"
          title="No wears logged"
          message="Log what you are wearing today, or choose a day that you missed."
        />
      );
    case 'filter':
      return (
        <EmptyState
          icon="search"
          title="No matching wears"
          message="Try other words, or fewer filters."
        >
          <Button variant="tonal" label="Show all wears" onPress={onShowAll} />
        </EmptyState>
      );
    case 'jump':
      return (
        <EmptyState icon="calendar" title="No wears this far back">
          <Button variant="tonal" label="Back to today" onPress={onToday} />
        </EmptyState>
      );
  }
}
