import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Found } from '@/store/db/reading/search';
import { Notice } from '@/ui/messages/notice';
import { space } from '@/ui/theme/tokens';

interface Props extends Pick<ComponentProps<typeof Notice>, 'actions'> {
  rows: readonly Found[] | undefined;
}

/** Above a search's results, says so if they are only one slip away from what was typed. */
export function NearMatches({ rows, actions }: Props): ReactElement | null {
  if (!rows?.[0]?.near) return null;
  return (
    <Notice
      message="No exact match. These names are spelled almost the same."
      actions={actions}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: space.margin, marginVertical: space.sm },
});
