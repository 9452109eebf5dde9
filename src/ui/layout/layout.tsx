import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { makeStyles } from '../theme/theme';
import { radius, space } from '../theme/tokens';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof space;
}

export function Column({ gap = 'md', style, ...rest }: ColumnProps): ReactElement {
  return <View {...rest} style={[gaps[gap], style]} />;
}

interface RowProps extends ColumnProps {
  /** Pushes the first and last child to the ends. */
  spread?: boolean;
  /** On by default, so that large text and narrow screens clip nothing. */
  wrap?: boolean;
}

export function Row({ gap = 'sm', spread, wrap = true, style, ...rest }: RowProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      {...rest}
      style={[styles.row, gaps[gap], spread && styles.spread, wrap && styles.wrap, style]}
    />
  );
}

export function Divider({ style }: Pick<ViewProps, 'style'>): ReactElement {
  return <View style={[useStyles().divider, style]} />;
}

/** Its children, with a hairline between each two. */
export function Divided({ children, style }: Pick<ViewProps, 'children' | 'style'>): ReactNode {
  return Children.map(children, (child, index) =>
    child ? (
      <>
        {index > 0 && <Divider style={style} />}
        {child}
      </>
    ) : null,
  );
}

interface CardProps extends ViewProps {
  padded?: boolean;
}

export function Card({ padded = true, style, ...rest }: CardProps): ReactElement {
  const styles = useStyles();
  return <View {...rest} style={[styles.card, padded && styles.padded, style]} />;
}

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
);

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
  divider: { height: 1, backgroundColor: colors.hairline },
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.hairline,
    borderWidth: 1,
    borderRadius: radius.group,
    overflow: 'hidden',
  },
  padded: { padding: space.lg },
}));
