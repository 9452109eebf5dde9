import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { useGoBack } from '@/components/navigation/use-go-back';
import { appVersion, runsInExpoGo } from '@/platform/app-info';
import { Vessel } from '@/ui/graphics/vessel';
import { Column, Row } from '@/ui/layout/layout';
import { Screen } from '@/ui/screen/screen';
import { Text } from '@/ui/text/text';

const STORAGE = Platform.select({
  ios: 'Your records are in a database on this device, which the app keeps out of iCloud and computer backups. It asks for no permissions.',
  android:
    'Your records are in a database on this device, which the app keeps out of Google’s backups and device transfers. It has no permissions, not even for the internet.',
  default:
    'Your records are in this browser’s storage, under this address. The app downloads only its own files from there, and uploads nothing. Clearing the site’s data erases your records.',
});

const EXPO_GO_STORAGE =
  'You are trying the app in Expo Go, which holds your records. Its permissions apply, and this device’s backups may include them. Only an installed build keeps them out.';

const TOPICS = [
  [
    'Only you send anything',
    'Data leaves the app only when you export, share, create a backup or send feedback, and goes only where you send it. Those files aren’t encrypted: whoever has one can read it.',
  ],
  [
    'What you delete',
    'A deleted record or note is wiped from the database, at the latest when you leave the app. But the undo copies made before your last five restores, imports and undos keep what they held, deleted records included, and so do your backups. Erase all data removes the undo copies.',
  ],
  [
    'No backup, no way back',
    'Nobody else has a copy. If you lose this device or remove the app without a backup, your data is lost. Create one in Backup & Restore, and keep it somewhere else.',
  ],
  [
    'What it doesn’t do',
    'It doesn’t identify fragrances, estimate their value, recommend purchases or connect to a store.',
  ],
] as const;

export function AboutScreen(): ReactElement {
  const goBack = useGoBack('/settings');
  const storage = runsInExpoGo() ? EXPO_GO_STORAGE : STORAGE;
  const topics = [
    ['Everything stays here', `There is no account, advertising, analytics or cloud. ${storage}`],
    ...TOPICS,
  ];
  return (
    <Screen title="About and privacy" textOnly back={{ label: 'Settings', onPress: goBack }}>
      <Row gap="lg">
        <Vessel format="bottle" level={0.7} height={64} />
        <Column gap="xs" style={{ flex: 1 }}>
          <Text preset="name">Fragrance Wear Log</Text>
          <Text preset="meta">Version {appVersion()}</Text>
        </Column>
      </Row>
      {topics.map(([title, text]) => (
        <Column key={title} gap="xs">
          <Text preset="heading" heading={2}>
            {title}
          </Text>
          <Text tone="secondary">{text}</Text>
        </Column>
      ))}
      <Text preset="meta">
        Set in Newsreader (SIL Open Font License), with icons from Lucide (ISC License).
      </Text>
    </Screen>
  );
}
