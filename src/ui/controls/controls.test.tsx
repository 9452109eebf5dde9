import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '@test/render-app';
import { press } from '@test/steps';
import { toast as burntToast } from 'burnt';
import * as expo from 'expo';
import { useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { DateField, TimeField } from '../fields/date-field';
import { StarsInput } from './stars';
import { Stepper } from '../fields/stepper';
import { toast, ToastHost } from '../messages/toast';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireOptionalNativeModule: jest.fn(),
}));
jest.useFakeTimers();

const swipe = (actionName: string) =>
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent: { actionName } });

describe('Stepper', () => {
  function Sprays({ onCommit }) {
    const [value, setValue] = useState('49');
    return (
      <Stepper
        label="Sprays"
        unit={['spray', 'sprays']}
        min={1}
        max={50}
        {...{ value, onCommit }}
        onChange={setValue}
      />
    );
  }

  test('it reads Arabic digits', async () => {
    const onCommit = jest.fn();
    await render(<Sprays onCommit={onCommit} />);
    await fireEvent.changeText(screen.getByLabelText('Sprays'), '١٢');
    await fireEvent(screen.getByLabelText('Sprays'), 'blur');
    expect(onCommit.mock.calls).toEqual([[12]]);
  });

  test('a screen reader steps it, up to its limit', async () => {
    const onCommit = jest.fn();
    await render(<Sprays onCommit={onCommit} />);
    await swipe('increment');
    await swipe('increment');
    expect(onCommit.mock.calls).toEqual([[50]]);
    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '50 sprays' });
  });

  test('a typed number counts once it is left; a wrong one stays, with the reason', async () => {
    const onCommit = jest.fn();
    await render(<Sprays onCommit={onCommit} />);
    const input = screen.getByLabelText('Sprays');
    for (const text of ['12', '2.5']) {
      await fireEvent(input, 'focus');
      await fireEvent.changeText(input, text);
      await fireEvent(input, 'blur');
    }
    expect(onCommit.mock.calls).toEqual([[12]]);
    expect(input).toHaveDisplayValue('2.5');
    expect(screen.getByRole('alert')).toHaveTextContent('Enter 1 to 50.');
  });
});

test('stars are set by a tap or a swipe, and cleared by either', async () => {
  const onChange = jest.fn();
  await render(<StarsInput value={1} onChange={onChange} />);
  await press('4 stars', 'radio');
  await press('1 star', 'radio');
  await swipe('increment');
  await swipe('decrement');
  expect(onChange.mock.calls).toEqual([[4], [null], [2], [null]]);
});

describe('the system’s pickers', () => {
  async function pick(label: string, date: Date) {
    await press(label);
    if (Platform.OS === 'android') {
      return act(() =>
        jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0].onValueChange({}, date),
      );
    }
    await fireEvent(await screen.findByTestId('moment-picker'), 'valueChange', {}, date);
    await press('Done');
  }

  test('give the local day, and can be cleared', async () => {
    const onChange = jest.fn();
    await renderScreen(
      <DateField label="Opened" value="2025-05-02" clearable onChange={onChange} />,
    );
    await pick('Opened', new Date(2025, 4, 9, 23, 30));
    await press('Clear opened');
    expect(onChange.mock.calls).toEqual([['2025-05-09'], [null]]);
  });

  test('show and give a time in UTC, whatever the device’s zone once was', async () => {
    const onChange = jest.fn();
    await renderScreen(<TimeField label="Time" value="08:10" onChange={onChange} />);
    await press('Time');
    const picker =
      Platform.OS === 'android'
        ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0]
        : (await screen.findByTestId('moment-picker')).props;
    expect(picker.timeZoneName).toBe('UTC');
    expect(picker.value.toISOString()).toContain('T08:10');
    await pick('Time', new Date('2001-02-01T00:05:00Z'));
    expect(onChange.mock.calls).toEqual([['00:05']]);
  });
});

test('a toast is drawn by the app only where burnt’s native half is missing', async () => {
  await render(<ToastHost />);
  jest.mocked(expo.requireOptionalNativeModule).mockReturnValue({});
  await act(() => toast('Saved'));
  expect(burntToast).toHaveBeenCalledWith(expect.objectContaining({ title: 'Saved' }));
  expect(screen.queryByText('Saved')).toBeNull();
  const spoken = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock.calls;
  expect(spoken.map(([words]) => words)).toEqual(Platform.OS === 'ios' ? ['Saved'] : []);

  jest.mocked(expo.requireOptionalNativeModule).mockReturnValue(null);
  await act(() => toast('Saved'));
  expect(screen.queryAllByText('Saved')).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
  await waitFor(() => expect(screen.queryByText('Saved')).toBeNull(), { timeout: 3000 });
});
