import type { ReactElement } from 'react';

import type { Formatter } from '@/domain/formatter';
import { APPEARANCE_LABELS, VOLUME_UNIT_LABELS } from '@/domain/labels';
import type { Dataset } from '@/domain/model';
import { listed } from '@/domain/occasions';
import { readSettings, type SettingKey } from '@/domain/settings';
import { matchKey } from '@/domain/text/text';
import { useFormat } from '@/store/react/settings-provider';
import { SectionHeading } from '@/ui/controls/section-heading';
import { Column } from '@/ui/layout/layout';
import { Text } from '@/ui/text/text';

import { ShortList } from './short-list';

function occasionLines(before: Dataset, after: Dataset): string[] {
  const labelsOf = ({ occasions }: Dataset): Map<string, string> =>
    new Map(listed(occasions).map(({ label }) => [matchKey(label), label]));
  const [old, next] = [labelsOf(before), labelsOf(after)];
  const shared = [...next.keys()].filter((key) => old.has(key));
  const moved = [...old.keys()]
    .filter((key) => next.has(key))
    .some((key, at) => key !== shared[at]);
  return [
    ...[...old].flatMap(([key, label]) => {
      if (!next.has(key)) return `The occasion “${label}” is removed.`;
      return next.get(key) === label ? [] : `The occasion “${label}” becomes “${next.get(key)}”.`;
    }),
    ...[...next].flatMap(([key, label]) =>
      old.has(key) ? [] : `The occasion “${label}” is added.`,
    ),
    ...(moved ? [`The occasions’ order becomes ${[...next.values()].join(', ')}.`] : []),
  ];
}

/** Each setting's name and value, as the screens have them. */
function settingsShown(data: Dataset, format: Formatter): Record<SettingKey, [string, string]> {
  const settings = readSettings(data.settings);
  return {
    defaultMlPerSpray: ['Default spray', format.sprayRate(settings.defaultMlPerSpray)],
    volumeUnit: ['Volume unit', VOLUME_UNIT_LABELS[settings.volumeUnit]],
    appearance: ['Appearance', APPEARANCE_LABELS[settings.appearance]],
    countScentsTogether: ['Count scents together', settings.countScentsTogether ? 'on' : 'off'],
  };
}

function settingLines(before: Dataset, after: Dataset, format: Formatter): string[] {
  const next = Object.values(settingsShown(after, format));
  return Object.values(settingsShown(before, format)).flatMap(([name, from], at) => {
    const [, to] = next[at]!;
    return from === to ? [] : `${name} changes from ${from} to ${to}.`;
  });
}

interface Props {
  before: Dataset;
  after: Dataset;
  aside?: string;
}

/** The occasions and settings that differ, by name. Nothing if none does. */
export function SettingChanges({ before, after, aside }: Props): ReactElement | null {
  const format = useFormat();
  const lines = [...settingLines(before, after, format), ...occasionLines(before, after)];
  if (lines.length === 0) return null;
  return (
    <Column gap="xs">
      <SectionHeading title="Settings that will change" aside={aside} />
      <ShortList
        items={lines}
        renderItem={(line) => (
          <Text key={line} preset="callout" style={LINE}>
            {line}
          </Text>
        )}
      />
    </Column>
  );
}

const LINE = { paddingVertical: 6 };
