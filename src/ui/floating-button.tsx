import type { ReactElement } from 'react';
import { Button, type ButtonProps } from './button';
import { useScreenInsets } from './insets';
import { makeStyles } from './theme';
import { space } from './tokens';

/** The main action of a list. Put it last in a Screen that doesn't scroll. */
export function FloatingButton({ icon = 'add', ...rest }: ButtonProps): ReactElement {
  const styles = useStyles();
  const bottom = useScreenInsets().bottom + space.lg;
  return <Button icon={icon} {...rest} style={[styles.floating, { bottom }]} />;
}

const useStyles = makeStyles((colors) => ({
  floating: {
    position: 'absolute',
    right: space.margin,
    minHeight: 52,
    borderRadius: 26,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
}));
