import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';

import { dateAt, instantAtOffset, localTime } from '@/domain/time/days';
import { deviceTime, deviceZone } from '@/platform/time/clock';
import { useRegion } from '@/platform/region';

import { Button } from '../controls/button';
import { Touchable } from '../controls/touchable';
import { Sheet } from '../sheet/sheet';
import { useColors, useScheme } from '../theme/theme';
import { DateTimeBox, type DateTimePickerProps } from './date-time-box';

function localDate(day: string, time: string): Date {
  return dateAt(deviceZone.instantAt(day, time));
}

/** Android's own dialogs; on iOS the system's calendar or wheels in a sheet. */
export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, label, value, text, min, max, onChange } = props;
  const colors = useColors();
  const scheme = useScheme();
  const { uses24HourClock } = useRegion();
  const [draft, setDraft] = useState<Date>();
  const options = {
    // Hermes and the system can differ on a zone's offset, so a bare time is picked in UTC.
    timeZoneName: mode === 'time' ? 'UTC' : undefined,
    minimumDate: min ? localDate(min, '00:00') : undefined,
    maximumDate: max ? localDate(max, '23:59') : undefined,
  };

  function choose(date: Date): void {
    const instant = date.getTime();
    onChange(mode === 'date' ? deviceTime(instant).day : localTime(instant, 0).time);
    setDraft(undefined);
  }

  function startDate(): Date {
    if (mode === 'time')
      return dateAt(instantAtOffset({ day: '2001-02-01', time: value ?? '12:00' }, 0));
    const day = value ?? deviceTime().day;
    return localDate(min && day < min ? min : max && day > max ? max : day, '12:00');
  }

  function open(): void {
    Keyboard.dismiss();
    if (Platform.OS !== 'android') return setDraft(startDate());
    DateTimePickerAndroid.open({
      mode,
      value: startDate(),
      is24Hour: uses24HourClock ?? undefined,
      ...options,
      onValueChange: (_, date) => choose(date),
    });
  }

  return (
    <DateTimeBox {...props}>
      <Touchable
        aria-label={label}
        aria-valuetext={text}
        onPress={open}
        style={StyleSheet.absoluteFill}
      />
      <Sheet
        open={draft !== undefined}
        title={label}
        onClose={() => setDraft(undefined)}
        footer={<Button label="Done" onPress={() => draft && choose(draft)} />}
      >
        {draft && (
          <SystemPicker
            testID="moment-picker"
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={draft}
            {...options}
            accentColor={colors.accent}
            themeVariant={scheme}
            onValueChange={(_, date) => setDraft(date)}
            style={styles.picker}
          />
        )}
      </Sheet>
    </DateTimeBox>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
