import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useGoBack } from '@/components/navigation/use-go-back';
import { describeFailure } from '@/platform/errors';
import { shareFile } from '@/platform/files';
import { nextPaint } from '@/platform/time/next-paint';
import { takingTurns } from '@/platform/time/turns';
import { useToday } from '@/platform/time/use-clock';
import { buildExport, type ExportKind } from '@/store/backup/export';
import { getTotals } from '@/store/fragrances/collection';
import { useFormat, useSettings } from '@/store/react/settings-provider';
import { useStore } from '@/store/react/store-provider';
import { useLiveQuery } from '@/store/react/use-live-query';
import { Button } from '@/ui/controls/button';
import { ListRow } from '@/ui/controls/list-row';
import { Notice } from '@/ui/messages/notice';
import { Icon } from '@/ui/graphics/icon';
import { Divided, Row } from '@/ui/layout/layout';
import { IconDisc } from '@/ui/screen/empty-state';
import { Screen } from '@/ui/screen/screen';
import { Text } from '@/ui/text/text';
import { useColors } from '@/ui/theme/theme';
import { space } from '@/ui/theme/tokens';

type Outcome = { name: string } | { failure: string } | null;

const ROOMY = { paddingVertical: space.lg };

export function ExportScreen(): ReactElement {
  const goBack = useGoBack('/settings');
  const store = useStore();
  const format = useFormat();
  const { accent } = useColors();
  const options = { today: useToday(), together: useSettings().countScentsTogether, format };
  const counts = useLiveQuery(getTotals);
  const [busy, setBusy] = useState<ExportKind | null>(null);
  const [outcome, setOutcome] = useState<Outcome>(null);

  async function share(kind: ExportKind): Promise<Outcome> {
    await nextPaint();
    const file = await buildExport(store, kind, options, takingTurns());
    await shareFile(file);
    return { name: file.name };
  }

  async function start(kind: ExportKind): Promise<void> {
    // Android throws if a second share sheet is asked for while one is open.
    if (busy) return;
    setBusy(kind);
    setOutcome(null);
    setOutcome(
      await share(kind).catch((error: unknown) => ({
        failure: describeFailure(error, 'Your records are unchanged. Try again.'),
      })),
    );
    setBusy(null);
  }

  const files = [
    {
      kind: 'fragrances',
      label: 'Fragrances CSV',
      icon: 'bottle',
      detail: counts && `${format.count(counts.fragrances, 'fragrance')}, with the amounts left`,
    },
    {
      kind: 'wears',
      label: 'Wears CSV',
      icon: 'log',
      detail: counts && `${format.count(counts.wears, 'wear')}, with layers, ratings and notes`,
    },
    {
      kind: 'summary',
      label: 'Text summary',
      icon: 'text',
      detail: 'Your shelf and your most worn',
    },
  ] as const;

  return (
    <Screen title="Export" back={{ label: 'Settings', onPress: goBack }}>
      <Text preset="callout" tone="secondary">
        Each file is made on this device, and goes only where you send it.
      </Text>
      <View>
        <Divided>
          {files.map(({ kind, label, icon, detail }) => (
            <ListRow
              key={kind}
              label={label}
              detail={detail ?? ' '}
              aria-busy={busy === kind}
              leading={<IconDisc icon={icon} />}
              trailing={
                busy === kind ? (
                  <ActivityIndicator aria-hidden color={accent} />
                ) : (
                  <Icon name="share" tone="accent" />
                )
              }
              onPress={() => void start(kind)}
              style={ROOMY}
            />
          ))}
        </Divided>
      </View>
      {outcome && 'failure' in outcome ? (
        <Notice tone="error" title="The file couldn’t be exported" message={outcome.failure} />
      ) : (
        outcome && <Notice tone="success" title="File created" message={outcome.name} />
      )}
      <View>
        <Text preset="meta">
          An export leaves out the amount ledger. To keep everything, or to move to another device,
          make a backup.
        </Text>
        <Row>
          <Button
            variant="text"
            label="Go to Backup & Restore"
            onPress={() => router.navigate('/settings/backup')}
          />
        </Row>
      </View>
    </Screen>
  );
}
