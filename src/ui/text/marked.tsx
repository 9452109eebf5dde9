import type { ReactNode } from 'react';

import type { Run } from '@/domain/text/highlight';

import { makeStyles } from '../theme/theme';
import { Span } from './text';

/** Goes inside a Text, and picks out what a search found. */
export function Marked({ runs }: { runs: readonly Run[] }): ReactNode {
  const styles = useStyles();
  return runs.map(({ text, hit }, index) =>
    hit ? (
      <Span key={index} testID="search-hit" tone="ink" style={styles.hit}>
        {text}
      </Span>
    ) : (
      text
    ),
  );
}

const useStyles = makeStyles((colors) => ({
  hit: { backgroundColor: `${colors.liquid}4D` },
}));
