import type { ComponentProps, ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { Notice } from '@/ui/notice';
import { makeStyles } from '@/ui/theme';
import { space } from '@/ui/tokens';

/** A band across the card, under a hairline. */
export function CardSection({ style, ...rest }: ViewProps): ReactElement {
  return <View {...rest} style={[useStyles().section, style]} />;
}

/** Goes below the controls, so that its coming moves none of them. */
export function CardNotice(props: ComponentProps<typeof Notice>): ReactElement {
  return <Notice {...props} style={useStyles().notice} />;
}

const useStyles = makeStyles((colors) => ({
  section: { paddingHorizontal: space.lg, borderTopWidth: 1, borderColor: colors.hairline },
  notice: { marginHorizontal: space.sm, marginBottom: space.sm },
}));
