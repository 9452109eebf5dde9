import type { ReactElement } from 'react';

import { Icon, type IconName } from '../graphics/icon';
import type { Tone } from '../text/text';
import { makeStyles } from '../theme/theme';
import { radius, size } from '../theme/tokens';
import { Touchable, type TouchableProps } from './touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children' | 'feedback'> {
  icon: IconName;
  label: string;
  tonal?: boolean;
  tone?: Tone;
}

export function IconButton({
  icon,
  label,
  tonal,
  tone = 'accent',
  style,
  ...rest
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      feedback={tonal ? 'dim' : 'highlight'}
      {...rest}
      style={[styles.base, tonal && styles.tonal, style]}
    >
      <Icon name={icon} size={tonal ? 22 : 20} tone={tone} />
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  base: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  tonal: { backgroundColor: colors.selected },
}));
