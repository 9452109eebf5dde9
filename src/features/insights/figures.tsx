import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Overview, Rotation, Tally } from '@/domain/insights/figures';
import type { Scope } from '@/domain/insights/period';
import { percentOf } from '@/domain/insights/words';
import { readBreakdown } from '@/store/insights/breakdown';
import { readRotation } from '@/store/insights/rotation';
import { useFormat, useSettings } from '@/store/react/settings-provider';
import { useCommands } from '@/store/react/use-commands';
import { useLiveQuery } from '@/store/react/use-live-query';
import { changeSetting } from '@/store/settings/commands';
import { Notice } from '@/ui/controls/notice';
import { SwitchRow } from '@/ui/controls/toggle-row';
import { LevelBar } from '@/ui/graphics/level-bar';
import { Column, Divider } from '@/ui/layout/layout';
import { Span, Text } from '@/ui/text/text';
import { space } from '@/ui/theme/tokens';

import { Headline } from './headline';
import { COMBINATIONS, FAVORITES, RankingPreview, UNWORN } from './rankings';
import { TallyRow, TopRow } from './rows';
import { Cell, Grid, Section } from './section';

const NO_WEARS = 'No wears in this period.';
const MOST_OCCASIONS = 8;

/**
 * Each part is read once the one above it has been drawn. The top of the screen then never waits
 * for the rest, nor a new period for more than one read of the old.
 */
export function Figures({ overview }: { overview: Overview }): ReactElement {
  const { top } = overview;
  const drawn = useDeferredValue<Overview | null>(overview, null);
  return (
    <Grid>
      <Cell>
        <Headline overview={overview} />
      </Cell>
      <Section
        first
        title="Top five"
        aside="Wears"
        empty={top.length === 0 && 'Log wears to see insights'}
      >
        {top.map((row, place) => (
          <TopRow key={place} row={row} most={top[0]!.wears} />
        ))}
      </Section>
      {drawn && (
        <>
          <RankingPreview ranking={FAVORITES} rows={drawn.favorites} scope={drawn.scope} />
          <RotationFigures scope={drawn.scope} />
        </>
      )}
    </Grid>
  );
}

function RotationFigures({ scope }: { scope: Scope }): ReactElement | null {
  const rotation = useDeferredValue(useLiveQuery(readRotation, scope));
  if (!rotation) return null;
  return (
    <>
      <RankingPreview ranking={UNWORN} rows={rotation.unworn} scope={rotation.scope} />
      <RankingPreview ranking={COMBINATIONS} rows={rotation.combinations} scope={rotation.scope} />
      <BreakdownFigures scope={rotation.scope} />
      <OwnedShare rotation={rotation} />
    </>
  );
}

function BreakdownFigures({ scope }: { scope: Scope }): ReactElement | null {
  const breakdown = useDeferredValue(useLiveQuery(readBreakdown, scope));
  if (!breakdown) return null;
  const { houses, occasions, withoutOccasion } = breakdown;
  const others = occasions.slice(MOST_OCCASIONS).reduce((sum, { wears }) => sum + wears, 0);
  const byOccasion = [
    ...occasions.slice(0, MOST_OCCASIONS),
    { label: 'Other occasions', wears: others },
    { label: 'No occasion', wears: withoutOccasion },
  ];
  return (
    <>
      <Tallies title="Top houses" rows={houses} />
      <Tallies title="Occasions" rows={byOccasion.filter(({ wears }) => wears > 0)} />
    </>
  );
}

function Tallies({ title, rows }: { title: string; rows: Tally[] }): ReactElement {
  const most = Math.max(...rows.map(({ wears }) => wears));
  return (
    <Section title={title} aside="Wears" empty={rows.length === 0 && NO_WEARS}>
      {rows.map((row, place) => (
        <TallyRow key={place} row={row} most={most} />
      ))}
    </Section>
  );
}

function OwnedShare({ rotation: { owned, ownedWorn } }: { rotation: Rotation }): ReactElement {
  const { number } = useFormat();
  const percent = percentOf(ownedWorn, owned);
  return (
    <Section title="Rotation">
      <Column style={styles.share}>
        <Text preset="callout" tone="secondary">
          <Span preset="title" tone="ink">{`${number(percent)}%`}</Span>
          {`  ${number(ownedWorn)} of ${number(owned)} owned were worn`}
        </Text>
        <LevelBar fraction={percent / 100} />
      </Column>
      <Divider style={styles.divider} />
      <TogetherSwitch />
    </Section>
  );
}

function TogetherSwitch(): ReactElement {
  const { run, failure } = useCommands();
  return (
    <>
      <SwitchRow
        label="Count scents together"
        detail="The bottle, decant and sample of one scent count as one."
        value={useSettings().countScentsTogether}
        onChange={(on) => void run(changeSetting, 'countScentsTogether', on)}
      />
      {failure && <Notice tone="error" message={failure.message} />}
    </>
  );
}

const styles = StyleSheet.create({
  share: { paddingTop: space.xs, paddingBottom: space.xl },
  divider: { marginBottom: space.sm },
});
