import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/ui/controls/button';
import { Notice } from '@/ui/messages/notice';
import { RevealError } from '@/ui/layout/reveal-error';
import { Sheet, type SheetProps } from '@/ui/sheet/sheet';
import { space } from '@/ui/theme/tokens';

/** A phone on its side has no height to spare, so the preview goes beside Save. */
const LOW_WINDOW = 480;

interface Props extends Omit<SheetProps, 'footer'> {
  /** What saving would do. It stays in view with Save. */
  preview?: ReactNode;
  /** Resolves once the form has saved, or has its errors. */
  onSave: () => unknown;
  failure: string | undefined;
}

export function FormSheet({ preview, onSave, failure, children, ...sheet }: Props): ReactElement {
  const [attempts, setAttempts] = useState(0);
  const { width, height } = useWindowDimensions();
  const beside = Boolean(preview) && height < LOW_WINDOW && width > height;

  async function save(): Promise<void> {
    await onSave();
    setAttempts((count) => count + 1);
  }

  return (
    <Sheet
      {...sheet}
      footer={
        <>
          {failure ? <Notice tone="error" message={failure} /> : null}
          <View style={beside ? styles.beside : styles.stacked}>
            {preview ? (
              <View style={[styles.preview, beside && styles.fill]}>{preview}</View>
            ) : null}
            <Button label="Save" onPress={() => void save()} style={beside && styles.save} />
          </View>
        </>
      }
    >
      {children}
      <RevealError attempts={attempts} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stacked: { gap: space.md },
  beside: { flexDirection: 'row', alignItems: 'center', gap: space.xl },
  preview: { gap: space.xs },
  fill: { flex: 1 },
  save: { minWidth: '30%' },
});
