import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { Platform, TextInput } from 'react-native';

import { renderScreen } from '@test/render-app';

import { Button } from '../controls/button';
import { ConfirmSheet } from '../dialogs/confirm-sheet';
import { Field } from '../fields/field';
import { Text } from '../text/text';
import { Sheet, useSheet } from './sheet';

const hidden = { includeHiddenElements: true };
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const modals = () => screen.container.queryAll(({ type }) => type === 'Modal');
const allGone = () => waitFor(() => expect(modals()).toHaveLength(0));

function Nested({ then }) {
  const outer = useSheet();
  return (
    <>
      <Button label="Open" onPress={outer.open} />
      <Sheet {...outer.props} title="Outer">
        <Text>{outer.props.open ? 'As it was' : 'Moved on'}</Text>
        <Inner onDone={() => outer.close(then)} />
      </Sheet>
    </>
  );
}

function Inner({ onDone }) {
  const inner = useSheet();
  const [text, setText] = useState('');
  return (
    <>
      <Field label="Note" value={text} onChangeText={setText} />
      <Button label="More" onPress={inner.open} />
      <Sheet {...inner.props} title="Inner">
        <Button label="Close both" onPress={onDone} />
      </Sheet>
    </>
  );
}

test('a sheet in a sheet shares its modal, and Back closes them one by one', async () => {
  await renderScreen(<Nested />);
  await press('Open');
  await fireEvent.changeText(screen.getByLabelText('Note'), 'kept');
  await press('More');
  expect(modals()).toHaveLength(1);
  expect(screen.queryByText('Outer')).toBeNull();

  await fireEvent(modals()[0], 'requestClose');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('kept');
  await fireEvent(modals()[0], 'requestClose');
  await allGone();
});

test('sheets that close together keep their content, and the next step waits for the modal', async () => {
  const visibleModals = [];
  await renderScreen(
    <Nested
      then={() => visibleModals.push(modals().filter((modal) => modal.props.visible).length)}
    />,
  );
  await press('Open');
  await press('More');
  await act(() => jest.advanceTimersByTime(300));
  await press('Close both');
  expect(screen.getByText('As it was', hidden)).toBeOnTheScreen();
  expect(visibleModals).toEqual([]);

  await allGone();
  expect(visibleModals).toHaveLength(1);
  if (Platform.OS === 'ios') expect(visibleModals[0]).toBe(0);
});

test('VoiceOver’s escape reaches a view that a phone really makes', async () => {
  await renderScreen(<Nested />);
  await press('Open');
  const [view] = screen.container.queryAll(({ props }) => props.onAccessibilityEscape);
  await fireEvent(view, 'accessibilityEscape');
  await allGone();
});

function Typing() {
  const [text, setText] = useState('');
  return (
    <Sheet open title="Name it" onClose={jest.fn()}>
      <Field autoFocus label="Name" value={text} onChangeText={(next) => setText(next.trim())} />
    </Sheet>
  );
}

test('a field is focused once its sheet is shown, and shows what its owner makes of the text', async () => {
  const focus = jest.mocked(TextInput.prototype.focus).mockClear();
  await renderScreen(<Typing />);
  expect(screen.getByLabelText('Name').props.autoFocus).toBe(false);
  expect(focus).not.toHaveBeenCalled();
  await waitFor(() => expect(focus).toHaveBeenCalledTimes(1));

  await fireEvent.changeText(screen.getByLabelText('Name'), ' Oud ');
  expect(screen.getByLabelText('Name').props.value).toBe('Oud');
});

test('Android’s Back does not close a question while its confirmed step runs', async () => {
  const onClose = jest.fn();
  let finish;
  const onConfirm = jest.fn(() => new Promise((resolve) => (finish = resolve)));
  await renderScreen(
    <ConfirmSheet open title="Sure?" confirmLabel="Yes" {...{ onClose, onConfirm }} />,
  );
  const goBack = () => fireEvent(modals()[0], 'requestClose');
  await press('Yes');
  await press('Yes');

  await goBack();
  expect(onConfirm).toHaveBeenCalledTimes(1);
  expect(onClose).not.toHaveBeenCalled();

  await act(() => finish());
  await goBack();
  expect(onClose).toHaveBeenCalledTimes(1);
});
