import { createContext, use, useId, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { FieldError, Labelled, type LabelledProps } from '../controls/labelled';
import { Card, Divided } from '../layout/layout';
import { Text } from '../text/text';
import { makeStyles } from '../theme/theme';
import { space } from '../theme/tokens';
import { scalable } from '../theme/typography';
import { Input, useInputStyles, type InputProps } from './input';

const InGroup = createContext(false);

export interface FieldProps extends LabelledProps, Omit<InputProps, 'style'> {
  unit?: string;
  /** Inside the box, after the text. */
  trailing?: ReactNode;
}

export function Field({
  label,
  hideLabel,
  aside,
  hint,
  error,
  style,
  unit,
  trailing,
  onFocus,
  onBlur,
  ...input
}: FieldProps): ReactElement {
  const styles = useStyles();
  const box = useInputStyles();
  const grouped = use(InGroup);
  const messageId = useId();
  const [focused, setFocused] = useState(false);
  const entry = (
    <>
      <Input
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={error || (hint && !grouped) ? messageId : undefined}
        accessibilityHint={error ?? hint}
        {...input}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={input.multiline && styles.multiline}
      />
      {unit ? (
        <Text preset="meta" aria-hidden>
          {unit}
        </Text>
      ) : null}
      {trailing}
    </>
  );

  if (grouped) {
    return (
      <View style={[styles.groupRow, focused && styles.groupFocus, style]}>
        <View style={styles.groupLine}>
          <Text preset="label" tone={focused ? 'accent' : 'secondary'} style={styles.groupLabel}>
            {label}
          </Text>
          {entry}
        </View>
        {error ? (
          <View style={styles.groupError}>
            <FieldError id={messageId} message={error} />
          </View>
        ) : null}
      </View>
    );
  }
  return (
    <Labelled {...{ label, hideLabel, aside, hint, error, style, messageId }}>
      <View style={[box.box, focused && box.focused, Boolean(error) && box.invalid]}>{entry}</View>
    </Labelled>
  );
}

/** Rows in one box, parted by hairlines. A Field inside has its label beside it. */
export function FieldGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Card padded={false} style={styles.group}>
      <InGroup value>
        <Divided style={styles.groupDivider}>{children}</Divided>
      </InGroup>
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  multiline: { minHeight: scalable(88), paddingVertical: space.md, verticalAlign: 'top' },
  group: { borderColor: colors.border },
  groupDivider: { marginLeft: 14 },
  groupRow: { paddingHorizontal: 14 },
  groupFocus: { boxShadow: `inset 3px 0 0 ${colors.accent}` },
  groupLine: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: 1 },
  groupLabel: { minWidth: 52, maxWidth: '45%' },
  groupError: { paddingBottom: space.sm },
}));
