import {
  createContext,
  use,
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { Platform, TextInput, type TextInputInstance, type TextInputProps } from 'react-native';

import { makeStyles, useColors, useScheme } from '../theme/theme';
import { radius, size, space } from '../theme/tokens';
import { sansFamily, typography } from '../theme/typography';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInputInstance>;
}

/** Where an input is: on a screen, or in a sheet, which takes no focus until it is shown. */
export const InputWindow = createContext<'screen' | 'waiting' | 'shown'>('screen');

/** Bare themed text entry. The box around it shows the focus. */
export function Input({
  ref,
  style,
  autoFocus,
  value,
  onChangeText,
  ...rest
}: InputProps): ReactElement {
  const colors = useColors();
  const window = use(InputWindow);
  const input = useRef<TextInputInstance>(null);
  useImperativeHandle(ref, () => input.current!, []);
  useEffect(() => {
    if (autoFocus && window === 'shown') input.current?.focus();
  }, [autoFocus, window]);

  // A sheet's content gets its owner's text one render late. Without this echo a phone would put
  // the old text back in between, which moves the caret and breaks off a composed character.
  const [echo, setEcho] = useState<string>();
  useLayoutEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect
    if (echo !== undefined) setEcho(undefined);
  }, [echo]);

  return (
    <TextInput
      placeholderTextColor={colors.secondary}
      cursorColor={colors.accent}
      keyboardAppearance={useScheme()}
      selectionColor={Platform.OS === 'ios' ? colors.accent : undefined}
      autoComplete="off"
      {...rest}
      ref={input}
      autoFocus={autoFocus && window === 'screen'}
      value={echo ?? value}
      onChangeText={(text) => {
        if (window !== 'screen' && value !== undefined) setEcho(text);
        onChangeText?.(text);
      }}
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
