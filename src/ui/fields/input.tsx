import type { ReactElement, Ref } from 'react';
import { Platform, TextInput, type TextInputInstance, type TextInputProps } from 'react-native';

import { makeStyles, useColors, useScheme } from '../theme/theme';
import { radius, size, space } from '../theme/tokens';
import { sansFamily, typography } from '../theme/typography';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInputInstance>;
}

/** Bare themed text entry. The box around it shows the focus. */
export function Input({ style, ...rest }: InputProps): ReactElement {
  const colors = useColors();
  return (
    <TextInput
      placeholderTextColor={colors.secondary}
      cursorColor={colors.accent}
      keyboardAppearance={useScheme()}
      selectionColor={Platform.OS === 'ios' ? colors.accent : undefined}
      autoComplete="off"
      {...rest}
      style={[useInputStyles().input, style]}
    />
  );
}

/** The box that fields, pickers and toolbar buttons share. */
export const useInputStyles = makeStyles((colors) => ({
  input: {
    ...sansFamily,
    flex: 1,
    minWidth: 0,
    minHeight: size.touch - 2,
    padding: 0,
    color: colors.ink,
    fontSize: typography.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.touch,
    paddingHorizontal: 14,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.input,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.danger },
}));
