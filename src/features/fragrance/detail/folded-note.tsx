import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/ui/controls/button';
import { Text } from '@/ui/text/text';
import { space } from '@/ui/theme/tokens';

/** By letters and lines of its own, not by measuring, so that nothing moves after the first paint. */
const FOLDS_FROM = { letters: 280, lines: 7 };
const FOLDED = { letters: 180, lines: 4 };

function beginning(text: string): string | null {
  const lines = text.split('\n');
  if (text.length < FOLDS_FROM.letters && lines.length < FOLDS_FROM.lines) return null;
  const letters = Array.from(lines.slice(0, FOLDED.lines).join('\n'));
  const start = letters.slice(0, FOLDED.letters).join('');
  return `${(letters.length > FOLDED.letters ? start.replace(/\s\S{0,20}$/, '') : start).trimEnd()}…`;
}

export function FoldedNote({ text }: { text: string }): ReactElement {
  const [open, setOpen] = useState(false);
  const folded = beginning(text);
  return (
    <View style={styles.note}>
      <View style={styles.words}>
        <Text preset="note">{folded && !open ? folded : text}</Text>
      </View>
      {folded && (
        <Button
          small
          variant="text"
          label={open ? 'Show less' : 'Read more'}
          aria-expanded={open}
          onPress={() => setOpen(!open)}
          style={styles.fold}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // A press on the words goes to the row that they lie on.
  note: { pointerEvents: 'box-none' },
  words: { pointerEvents: 'none' },
  fold: { alignSelf: 'flex-start', marginTop: -space.sm, marginBottom: -space.md },
});
