import type { ReactElement } from 'react';

import type { Formatter } from '@/domain/formatter';
import {
  COLOR_LABELS,
  CONCENTRATION_LABELS,
  FORMAT_LABELS,
  fullName,
  STATUS_LABELS,
} from '@/domain/labels';
import type { Fragrance } from '@/domain/model';
import { deviceTime } from '@/platform/time/clock';
import { useFormat } from '@/store/react/settings-provider';
import type { TransferPreview } from '@/store/tidy/transfer';
import { SectionHeading } from '@/ui/controls/section-heading';
import { Column } from '@/ui/layout/layout';
import { Span, Text } from '@/ui/text/text';

type Line = [label: string, value: string];

function valuesOf(fragrance: Fragrance, format: Formatter): Record<string, string | null> {
  const { concentration, size, acquiredOn, openedOn, rating, color } = fragrance;
  return {
    Name: fullName(fragrance),
    Concentration: concentration && CONCENTRATION_LABELS[concentration],
    Format: FORMAT_LABELS[fragrance.format],
    Size: size === null ? null : format.size(size),
    Status: STATUS_LABELS[fragrance.status],
    Acquired: acquiredOn && format.fullDay(acquiredOn),
    Opened: openedOn && format.fullDay(openedOn),
    'Your rating': rating === null ? null : format.number(rating),
    Color: color && COLOR_LABELS[color],
    'Per spray': format.sprayRate(fragrance.sprayRate),
  };
}

function Lines({ title, lines }: { title: string; lines: Line[] }): ReactElement | null {
  if (lines.length === 0) return null;
  return (
    <Column gap="xs">
      <SectionHeading title={title} />
      {lines.map(([label, value]) => (
        <Text key={label} preset="callout">
          <Span tone="secondary">{`${label}: `}</Span>
          {value}
        </Text>
      ))}
    </Column>
  );
}

/** All that the duplicate holds, under what is taken over and what is not. `kept` is as it is now. */
export function MergeDetails({
  preview,
  kept,
}: {
  preview: TransferPreview;
  kept: Fragrance;
}): ReactElement {
  const format = useFormat();
  const { from, to, wears, layered, levels, corrections } = preview;
  const [before, after] = [valuesOf(kept, format), valuesOf(to.fragrance, format)];
  const differing = Object.entries(valuesOf(from.fragrance, format)).filter(
    (line): line is Line => line[1] !== null && line[1] !== before[line[0]],
  );
  const [level] = levels;
  const measuredOn = level && format.fullDay(deviceTime(level.measuredAt).day);
  const older = levels.length > 1 ? `, and ${format.number(levels.length - 1)} older` : '';
  const joined = layered > 0 ? ` (in ${format.number(layered)}, the two layers become one)` : '';
  const brought: Line[] = [
    ['Wears', wears > 0 ? format.number(wears) + joined : 'None'],
    ['Measured level', level ? `${format.volume(level.level)} on ${measuredOn}${older}` : ''],
    ['Corrections and decants', corrections > 0 ? format.number(corrections) : ''],
    ...differing.filter(([label, value]) => after[label] === value),
    ['Tags', to.fragrance.tags.filter((tag) => !kept.tags.includes(tag)).join(', ')],
    ['Notes', to.fragrance.notes === kept.notes ? '' : from.fragrance.notes],
  ];
  const dropped = differing
    .filter(([label, value]) => after[label] !== value)
    .map(([label, value]): Line => [
      label,
      after[label] ? `${value} (${after[label]} stays)` : value,
    ]);
  return (
    <>
      <Lines title="Taken over" lines={brought.filter(([, value]) => value)} />
      <Lines title="Not kept" lines={dropped} />
    </>
  );
}
