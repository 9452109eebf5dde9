import { router, type Href } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { checked, numberFields, typedNumber } from '@/domain/fields';
import { APPEARANCE_LABELS, VOLUME_UNIT_LABELS } from '@/domain/labels';
import { RuleError } from '@/domain/rule-error';
import { optionsOf } from '@/lib/options';
import type { Store } from '@/store/db/store';
import { useFormat, useSettings } from '@/store/react/settings-provider';
import { useCommands } from '@/store/react/use-commands';
import { changeSetting } from '@/store/settings/commands';
import { ListRow, type ListRowProps } from '@/ui/controls/list-row';
import { Notice } from '@/ui/messages/notice';
import { SectionHeading } from '@/ui/controls/section-heading';
import { Segmented } from '@/ui/controls/segmented';
import { Column, Divided } from '@/ui/layout/layout';
import { Screen } from '@/ui/screen/screen';

import { EditSheet } from './edit-sheet';
import { EraseRow } from './erase-row';

const RATE = numberFields.sprayRate;

async function saveRate(store: Store, text: string): Promise<void> {
  const rate = checked(typedNumber(RATE), text);
  if (rate === null) throw new RuleError(RATE.rangeMessage);
  await changeSetting(store, 'defaultMlPerSpray', rate);
}

function DefaultRateRow(): ReactElement {
  const rate = useSettings().defaultMlPerSpray;
  const format = useFormat();
  const [open, setOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="spray"
        label="Default ml per spray"
        value={format.sprayRate(rate)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <EditSheet
          title="Default spray"
          initial={format.editable(rate, RATE.decimals)}
          field={{
            label: 'Default ml per spray',
            unit: 'ml',
            inputMode: 'decimal',
            hint: 'For fragrances that you add from now on. The others keep their own rate.',
          }}
          save={saveRate}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

const UNITS = optionsOf(VOLUME_UNIT_LABELS);
const LOOKS = optionsOf(APPEARANCE_LABELS);

export function SettingsScreen(): ReactElement {
  const { volumeUnit, appearance } = useSettings();
  const { run, failure } = useCommands();
  return (
    <Screen title="Settings" toolbar={failure && <Notice tone="error" message={failure.message} />}>
      <Section title="Your data">
        <LinkRow
          icon="backup"
          label="Backup & Restore"
          detail="Keep a copy, or move to another device"
          to="/settings/backup"
        />
        <LinkRow
          icon="share"
          label="Export"
          detail="CSV files or a text summary"
          to="/settings/export"
        />
        <LinkRow
          icon="import"
          label="Import"
          detail="From a spreadsheet or a pasted list"
          to="/import"
        />
        <LinkRow
          icon="merge"
          label="Tidy up"
          detail="Rename houses and tags, merge duplicates"
          to="/settings/tidy"
        />
      </Section>
      <Section title="Logging">
        <DefaultRateRow />
        <LinkRow icon="tag" label="Occasions" to="/settings/occasions" />
      </Section>
      <Section title="Volume unit">
        <Segmented
          label="Volume unit"
          options={UNITS}
          value={volumeUnit}
          onChange={(unit) => run((store) => changeSetting(store, 'volumeUnit', unit))}
        />
      </Section>
      <Section title="Appearance">
        <Segmented
          label="Appearance"
          options={LOOKS}
          value={appearance}
          onChange={(look) => run((store) => changeSetting(store, 'appearance', look))}
        />
      </Section>
      <Section title="The app">
        <LinkRow icon="mail" label="Send feedback" to="/settings/feedback" />
        <LinkRow icon="lock" label="About and privacy" to="/settings/about" />
        <EraseRow />
      </Section>
    </Screen>
  );
}

function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Column gap="sm">
      <SectionHeading title={title} />
      <View>
        <Divided>{children}</Divided>
      </View>
    </Column>
  );
}

function LinkRow({ to, ...row }: ListRowProps & { to: Href }): ReactElement {
  return <ListRow {...row} onPress={() => router.navigate(to)} />;
}
