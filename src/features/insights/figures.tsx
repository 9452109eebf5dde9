import { memo, useDeferredValue, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Overview, Rotation } from '@/domain/insights/figures';
import type { Scope } from '@/domain/insights/period';
import { percentOf } from '@/domain/insights/words';
import { readBreakdown } from '@/store/insights/breakdown';
import { readMilestones } from '@/store/insights/milestones';
import { readRotation } from '@/store/insights/rotation';
import { useFormat, useSettings } from '@/store/react/settings-provider';
import { useCommands } from '@/store/react/use-commands';
import { useTrailingQuery } from '@/store/react/use-live-query';
import { changeSetting } from '@/store/settings/commands';
import { Notice } from '@/ui/messages/notice';
import { SwitchRow } from '@/ui/controls/toggle-row';
import { LevelBar } from '@/ui/graphics/level-bar';
import { Column, Divided, Divider } from '@/ui/layout/layout';
import { Span, Text } from '@/ui/text/text';
import { space } from '@/ui/theme/tokens';
import { useAfterPaint } from '@/ui/use-after-paint';

import { Headline } from './headline';
import {
  COMBINATIONS,
  FAVORITES,
  FINISHED,
  FIRST_TRIES,
  HOUSES,
  MOST_WORN,
  RankingPreview,
  UNWORN,
} from './rankings';
import { TallyRow } from './rows';
import { Cell, Grid, Section } from './section';

const MOST_OCCASIONS = 8;

/**
 * Each part is read and mounted once the one above it has been painted. The top of the screen then
 * never waits for the rest, nor a new period for more than one read of the old.
 */
export function Figures({ overview }: { overview: Overview }): ReactElement {
  const { top, scents, scope } = overview;
  const painted = useAfterPaint(scope);
  return (
    <Grid>
      <Cell>
        <Headline overview={overview} />
      </Cell>
      <RankingPreview ranking={MOST_WORN} rows={top} count={scents} scope={scope} />
      {painted && <MilestoneFigures scope={painted} />}
    </Grid>
  );
}

const MilestoneFigures = memo(function MilestoneFigures({ scope: asked }: { scope: Scope }) {
  const milestones = useDeferredValue(useTrailingQuery(readMilestones, asked));
  if (!milestones) return null;
  const { scope, firstTries, finished, counts } = milestones;
  return (
    <>
      <RankingPreview
        ranking={FIRST_TRIES}
        rows={firstTries}
        count={counts.firstTries}
        scope={scope}
      />
      <RankingPreview ranking={FINISHED} rows={finished} count={counts.finished} scope={scope} />
      <RotationFigures scope={scope} />
    </>
  );
});

function RotationFigures({ scope: asked }: { scope: Scope }): ReactElement | null {
  const rotation = useDeferredValue(useTrailingQuery(readRotation, asked));
  if (!rotation) return null;
  const { scope, combinations, favorites, unworn, counts } = rotation;
  return (
    <>
      <RankingPreview
        ranking={COMBINATIONS}
        rows={combinations}
        count={counts.combinations}
        scope={scope}
      />
      <RankingPreview ranking={FAVORITES} rows={favorites} count={counts.favorites} scope={scope} />
      <RankingPreview ranking={UNWORN} rows={unworn} count={counts.unworn} scope={scope} />
      <BreakdownFigures scope={scope} />
      <OwnedShare rotation={rotation} />
    </>
  );
}

function BreakdownFigures({ scope: asked }: { scope: Scope }): ReactElement | null {
  const breakdown = useDeferredValue(useTrailingQuery(readBreakdown, asked));
  if (!breakdown) return null;
  const { scope, houses, occasions, withoutOccasion, counts } = breakdown;
  const others = occasions.slice(MOST_OCCASIONS).reduce((sum, { wears }) => sum + wears, 0);
  const byOccasion = [
    ...occasions.slice(0, MOST_OCCASIONS),
    { label: 'Other occasions', wears: others },
    { label: 'No occasion', wears: withoutOccasion },
  ].filter(({ wears }) => wears > 0);
  const busiest = byOccasion.reduce((a, b) => (b.wears > a.wears ? b : a), byOccasion[0]!);
  return (
    <>
      <RankingPreview ranking={HOUSES} rows={houses} count={counts.houses} scope={scope} />
      <Section title="Occasions" empty={byOccasion.length === 0 && HOUSES.empty}>
        <Divided>
          {byOccasion.map((row, place) => (
            <TallyRow key={place} row={row} leader={busiest} scope={scope} />
          ))}
        </Divided>
      </Section>
    </>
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
  share: { paddingTop: space.md, paddingBottom: space.xl },
  divider: { marginBottom: space.sm },
});
