import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../controls/icon-button';
import { Labelled, type LabelledProps } from '../controls/labelled';
import { Icon } from '../graphics/icon';
import { Text } from '../text/text';
import { size, space } from '../theme/tokens';
import { useInputStyles } from './input';

/** What the phones' and the web's pickers have in common. */
export interface DateTimePickerProps extends LabelledProps {
  mode: 'date' | 'time';
  /** YYYY-MM-DD or HH:mm. */
  value: string | null;
  /** The value in the person's own style. */
  text: string;
  min?: string;
  max?: string;
  clearable?: boolean;
  onChange: (value: string | null) => void;
}

interface DateTimeBoxProps extends DateTimePickerProps {
  focused?: boolean;
  /** The control, laid over the text. */
  children: ReactNode;
}

export function DateTimeBox({
  mode,
  value,
  text,
  clearable,
  onChange,
  focused,
  children,
  ...labelled
}: DateTimeBoxProps): ReactElement {
  const canClear = clearable && value !== null;
  const box = useInputStyles();
  return (
    <Labelled {...labelled}>
      <View
        style={[
          box.box,
          styles.box,
          focused && box.focused,
          Boolean(labelled.error) && box.invalid,
        ]}
      >
        <View style={styles.face}>
          {!canClear && <Icon name={mode === 'date' ? 'calendar' : 'clock'} size={18} />}
          <Text aria-hidden tone={value ? 'ink' : 'secondary'} style={styles.text}>
            {text}
          </Text>
          {children}
        </View>
        {canClear ? (
          <IconButton
            icon="close"
            label={`Clear ${labelled.label.toLowerCase()}`}
            tone="secondary"
            onPress={() => onChange(null)}
            style={styles.clear}
          />
        ) : null}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: 0, gap: 0 },
  face: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.touch - 2,
    paddingHorizontal: space.md,
  },
  text: { flexShrink: 1 },
  clear: { marginVertical: -1, marginLeft: -space.md },
});
