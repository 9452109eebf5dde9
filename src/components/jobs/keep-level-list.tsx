import type { ReactElement } from 'react';

import type { Drift } from '@/domain/ledger/measurement';
import { localTimeIn } from '@/domain/time/days';
import { deviceZone } from '@/platform/clock';
import { useFormat } from '@/store/react/settings-provider';
import { SectionHeading } from '@/ui/controls/section-heading';
import { SwitchRow } from '@/ui/controls/toggle-row';
import { Column } from '@/ui/layout/layout';
import { Text } from '@/ui/text/text';

import { ShortList } from './short-list';

type NamedDrift = Drift & { name: string };

interface Props {
  drifts: readonly NamedDrift[];
  /** The fragrances whose switch is off. */
  changed: ReadonlySet<string>;
  onChange: (changed: ReadonlySet<string>) => void;
}

/** A switch for each balance that a merge or an import would move away from what was measured. */
export function KeepLevelList({ drifts, changed, onChange }: Props): ReactElement | null {
  const format = useFormat();
  if (drifts.length === 0) return null;

  function renderDrift({ fragranceId, name, measurement, ...drift }: NamedDrift): ReactElement {
    const measured = format.fullDay(localTimeIn(deviceZone, measurement.measuredAt).day);
    const toggle = (): void => {
      const next = new Set(changed);
      if (!next.delete(fragranceId)) next.add(fragranceId);
      onChange(next);
    };
    return (
      <SwitchRow
        key={fragranceId}
        label={`Keep measured level: ${name}`}
        detail={`On: ${format.volume(drift.keptBalance)} (measured ${measured})\nOff: ${format.volume(drift.changedBalance)}`}
        value={!changed.has(fragranceId)}
        onChange={toggle}
      />
    );
  }

  return (
    <Column gap="xs">
      <SectionHeading title="Measured levels" />
      <Text preset="meta">
        Records from before you set these balances would move them, though the containers haven’t
        changed.
      </Text>
      <ShortList items={drifts} renderItem={renderDrift} />
    </Column>
  );
}
