import { use, useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Wear } from '@/domain/model';
import { cleanText } from '@/domain/text/text';
import { useCommands } from '@/store/react/use-commands';
import { editWear } from '@/store/wears/commands';
import { Notice } from '@/ui/messages/notice';
import { Input } from '@/ui/fields/input';
import { Row } from '@/ui/layout/layout';
import { Text } from '@/ui/text/text';
import { makeStyles } from '@/ui/theme/theme';
import { size, space } from '@/ui/theme/tokens';
import { scalable, typography } from '@/ui/theme/typography';

import { CardMemory } from './card-state';

const PAUSE_MS = 300;

interface Props {
  wear: Pick<Wear, 'id' | 'notes'>;
  /** Shares its line. */
  children: ReactNode;
}

/** Saves itself at each pause in the typing. What can't be saved stays in the field. */
export function NoteField({ wear: { id, notes }, children }: Props): ReactElement {
  const styles = useStyles();
  const { run, failure } = useCommands();
  const unsaved = use(CardMemory).unsavedNotes;
  const [text, setText] = useState(() => unsaved.get(id) ?? notes);
  const [stored, setStored] = useState(notes);
  const [focused, setFocused] = useState(false);
  // A note from the full form comes in, but the saving of this one must not trim it under the caret.
  if (stored !== notes) {
    setStored(notes);
    if (!unsaved.has(id) && cleanText(text) !== notes) setText(notes);
  }

  function type(typed: string): void {
    unsaved.set(id, typed);
    setText(typed);
  }

  async function save(): Promise<void> {
    const typed = unsaved.get(id);
    if (typed === undefined) return;
    const { ok } = await run(editWear, id, () => ({ notes: typed }));
    if (ok && unsaved.get(id) === typed) unsaved.delete(id);
  }

  const handlePause = useEffectEvent(save);
  useEffect(() => {
    const pause = setTimeout(handlePause, PAUSE_MS);
    return () => clearTimeout(pause);
  }, [text]);

  return (
    <>
      <Row style={styles.line}>
        <View style={[styles.note, focused && styles.focused]}>
          {/* Gives the field its height, as a browser's doesn't grow with its text. */}
          <Text aria-hidden preset="note" style={styles.sizer}>
            {`${text}\u200B`}
          </Text>
          <Input
            multiline
            aria-label="Note"
            placeholder="Add a note…"
            value={text}
            onChangeText={type}
            onFinish={save}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            style={styles.input}
          />
        </View>
        {children}
      </Row>
      {failure && (
        <Notice
          tone="error"
          message={`Your note isn’t saved yet. ${failure.message}`}
          actions={[{ label: 'Try again', onPress: save }]}
          style={styles.failure}
        />
      )}
    </>
  );
}

const PADDING = 12;

const useStyles = makeStyles((colors) => ({
  line: { justifyContent: 'flex-end', rowGap: 0 },
  note: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: scalable(136),
    minHeight: size.touch,
    borderBottomWidth: 1,
    borderColor: 'transparent',
  },
  focused: { borderColor: colors.accent },
  sizer: { paddingTop: PADDING + 2, paddingBottom: PADDING - 1, opacity: 0 },
  input: {
    ...typography.note,
    position: 'absolute',
    inset: 0,
    height: '100%',
    paddingTop: PADDING + 2,
    textAlignVertical: 'top',
  },
  failure: { marginVertical: space.xs },
}));
