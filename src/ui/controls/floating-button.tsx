import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { useScreenInsets } from '../theme/insets';
import { makeStyles } from '../theme/theme';
import { space } from '../theme/tokens';
import { Button, type ButtonProps } from './button';

/** In a lower window, the right corner is where the first screenful has its controls. */
const ROOMY_HEIGHT = 640;

/** The main action of a list. Put it last in a Screen that doesn't scroll. */
export function FloatingButton(props: Pick<ButtonProps, 'label' | 'onPress'>): ReactElement {
  const styles = useStyles();
  const bottom = useScreenInsets().bottom + space.lg;
  const corner = useWindowDimensions().height < ROOMY_HEIGHT ? styles.left : styles.right;
  return <Button icon="add" {...props} style={[styles.floating, corner, { bottom }]} />;
}

const useStyles = makeStyles((colors) => ({
  floating: {
    position: 'absolute',
    minHeight: 52,
    borderRadius: 26,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
  right: { right: space.margin },
  left: { left: space.sm, paddingHorizontal: space.md },
}));
