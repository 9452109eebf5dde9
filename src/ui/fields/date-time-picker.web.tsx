import { useState, type CSSProperties, type ReactElement } from 'react';

import { isDay } from '@/domain/time/days';

import { useColors } from '../theme/theme';
import { radius, space } from '../theme/tokens';
import { sansFamily } from '../theme/typography';
import { DateTimeBox, type DateTimePickerProps } from './date-time-box';

/** The browser's own input lies over the text, unseen until it has the focus. */
export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, label, value, min, max, clearable, error, onChange } = props;
  const colors = useColors();
  // While it is being typed, the input holds half-finished values that the form must not get.
  const [draft, setDraft] = useState<string>();
  const focused = draft !== undefined;

  function change(typed: string): void {
    if (focused) setDraft(typed);
    if (mode === 'date' ? isDay(typed) && typed >= '1000' : typed) onChange(typed);
    else if (!typed && clearable) onChange(null);
  }

  return (
    <DateTimeBox {...props} focused={focused}>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={draft ?? value ?? ''}
        min={min}
        max={mode === 'date' ? (max ?? '9999-12-31') : undefined}
        onChange={(event) => change(event.target.value)}
        onFocus={() => setDraft(value ?? '')}
        onBlur={() => setDraft(undefined)}
        onClick={(event) => event.currentTarget.showPicker?.()}
        style={{
          ...COVER,
          opacity: focused ? 1 : 0,
          color: colors.ink,
          background: colors.surface,
        }}
      />
    </DateTimeBox>
  );
}

const COVER: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  padding: `0 ${space.sm}px`,
  border: 'none',
  borderRadius: radius.input,
  outline: 'none',
  fontFamily: sansFamily.fontFamily,
  fontSize: '1rem',
  cursor: 'pointer',
};
