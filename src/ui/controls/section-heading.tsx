import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Row } from '../layout/layout';
import { Text } from '../text/text';
import { Button, type ButtonProps } from './button';

interface SectionHeadingProps {
  title: string;
  /** Serif, in place of small capitals. */
  large?: boolean;
  aside?: ReactNode;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'aria-label'>;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeading({
  title,
  large,
  aside,
  action,
  style,
}: SectionHeadingProps): ReactElement {
  return (
    <Row spread style={style}>
      <Text preset={large ? 'heading' : 'overline'} heading={2} style={styles.title}>
        {title}
      </Text>
      {typeof aside === 'string' ? <Text preset="meta">{aside}</Text> : aside}
      {action && <Button variant="text" small {...action} style={styles.action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
  // Its target overhangs, so that headings with and without an action line up.
  action: { marginTop: -22, marginBottom: -10, paddingTop: 16 },
});
