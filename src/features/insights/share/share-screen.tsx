import { useState, type ReactElement } from 'react';
import { ActivityIndicator, Image, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useGoBack } from '@/components/navigation/use-go-back';
import { periodKey } from '@/domain/insights/period';
import { recapText, type Recap } from '@/domain/insights/recap';
import { describeFailure } from '@/platform/errors';
import { shareFile, shareText } from '@/platform/files';
import { readRecap } from '@/store/insights/recap';
import { useFormat } from '@/store/react/settings-provider';
import { useLiveQuery } from '@/store/react/use-live-query';
import { Button } from '@/ui/controls/button';
import { Notice } from '@/ui/messages/notice';
import { Card, Row } from '@/ui/layout/layout';
import { EmptyState } from '@/ui/screen/empty-state';
import { Screen } from '@/ui/screen/screen';
import { Text } from '@/ui/text/text';
import { palettes, space } from '@/ui/theme/tokens';

import { useLinkedScope } from '../use-scope';
import { Easel, type Drawn } from './easel';

/** What the header and the buttons take of the window's height. */
const CHROME_HEIGHT = 230;
const SMALLEST_PICTURE = 280;

export function ShareScreen(): ReactElement {
  const back = { label: 'Insights', onPress: useGoBack('/insights') };
  const recap = useLiveQuery(readRecap, useLinkedScope());
  if (recap?.wears) return <Preview key={JSON.stringify(recap)} recap={recap} back={back} />;
  return (
    <Screen title="Share" back={back} loading={!recap}>
      <EmptyState title="Nothing to share yet" message="Log a wear in this period first." />
    </Screen>
  );
}

interface PreviewProps {
  recap: Recap;
  back: { label: string; onPress: () => void };
}

/** Shows the very file that would be shared. */
function Preview({ recap, back }: PreviewProps): ReactElement {
  const text = recapText(recap, useFormat());
  const { height } = useWindowDimensions();
  const [drawn, setDrawn] = useState<Drawn>();
  const [busy, setBusy] = useState<'picture' | 'text'>();
  const [failure, setFailure] = useState<string>();
  const name = `in-scent-${periodKey(recap.scope.period)}${recap.scope.period.kind === 'days' ? '-days' : ''}`;

  async function share(kind: 'picture' | 'text', handOver: () => Promise<void>): Promise<void> {
    // Android throws if a second share sheet is asked for while one is open.
    if (busy) return;
    setBusy(kind);
    setFailure(undefined);
    await handOver().catch((error) =>
      setFailure(describeFailure(error, 'It couldn’t be shared. Try again.')),
    );
    setBusy(undefined);
  }

  const picture = drawn?.ok ? drawn : undefined;
  const footer = (
    <>
      {failure ? <Notice tone="error" message={failure} /> : null}
      <Row>
        <Button
          grow
          icon="share"
          label="Share picture"
          disabled={!picture}
          busy={busy === 'picture'}
          onPress={() =>
            void share('picture', () =>
              shareFile({ name: `${name}.png`, mimeType: 'image/png', bytes: picture!.bytes }),
            )
          }
        />
        <Button
          grow
          variant="tonal"
          label="Share as text"
          busy={busy === 'text'}
          onPress={() => void share('text', () => shareText(name, text))}
        />
      </Row>
    </>
  );

  return (
    <Screen title="Share" back={back} footer={footer}>
      {drawn && !drawn.ok ? (
        <Notice
          tone="error"
          title="The picture couldn’t be drawn"
          message={drawn.message}
          actions={[{ label: 'Try again', onPress: () => setDrawn(undefined) }]}
        />
      ) : (
        <View
          style={[
            styles.frame,
            { maxWidth: Math.max(SMALLEST_PICTURE, (height - CHROME_HEIGHT) * 0.8) },
          ]}
        >
          {picture ? (
            <View
              accessible
              role="img"
              aria-label="The picture to share. Its text version follows."
              style={StyleSheet.absoluteFill}
            >
              <Image
                aria-hidden
                source={{ uri: picture.uri }}
                fadeDuration={0}
                style={StyleSheet.absoluteFill}
              />
            </View>
          ) : (
            <>
              <Easel recap={recap} onDrawn={setDrawn} />

              <View style={styles.cover}>
                <ActivityIndicator aria-label="Drawing the picture" color={palettes.dark.accent} />
              </View>
            </>
          )}
        </View>
      )}
      <Text preset="meta" align="center">
        Drawn on this device. Your notes are never in it.
      </Text>
      <Card tabIndex={0}>
        <Text preset="callout" ltr selectable testID="share-text">
          {text}
        </Text>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    aspectRatio: 4 / 5,
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: space.sm,
    backgroundColor: palettes.dark.page,
  },
  cover: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    backgroundColor: palettes.dark.page,
  },
});
