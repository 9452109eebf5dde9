import {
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

import { useTyping } from '../controls/use-typing';
import { SheetPhase } from '../sheet/sheet-stack';
import { makeStyles, useColors, useScheme } from '../theme/theme';
import { radius, size, space } from '../theme/tokens';
import { sansFamily, typography } from '../theme/typography';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInputInstance>;
  /** For a field with no Save button. Never save in `onBlur`, which a phone may not send. */
  onFinish?: () => void;
}

/** Bare themed text entry. The box around it shows the focus. */
export function Input({
  ref,
  style,
  autoFocus,
  value,
  onChangeText,
  onBlur,
  onFinish,
  ...rest
}: InputProps): ReactElement {
  const colors = useColors();
  const sheet = use(SheetPhase);
  const setTyping = useTyping(onFinish);
  const input = useRef<TextInputInstance>(null);
  useImperativeHandle(ref, () => input.current!, []);
  useEffect(() => {
    if (autoFocus && sheet === 'shown') input.current?.focus();
  }, [autoFocus, sheet]);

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
      autoFocus={autoFocus && !sheet}
      value={echo ?? value}
      onChangeText={(text) => {
        if (sheet && value !== undefined) setEcho(text);
        setTyping(true);
        onChangeText?.(text);
      }}
      onBlur={(event) => {
        setTyping(false);
        onBlur?.(event);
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
