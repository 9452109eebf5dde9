import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { FragrancePicker } from '@/components/fragrance/fragrance-picker';
import { WearNames } from '@/components/wear/wear-names';
import { totalSprays } from '@/components/wear/wear-words';
import { FORMAT_LABELS } from '@/domain/labels';
import type { Recent } from '@/domain/wears/recents';
import type { WearDraft } from '@/domain/wears/wears';
import { newId } from '@/platform/ids';
import { useFormat } from '@/store/react/settings-provider';
import { Button } from '@/ui/controls/button';
import { Touchable } from '@/ui/controls/touchable';
import { Row } from '@/ui/layout/layout';
import { Text } from '@/ui/text/text';
import { makeStyles } from '@/ui/theme/theme';
import { radius, space } from '@/ui/theme/tokens';
import { scalable } from '@/ui/theme/typography';

interface Props {
  recents: Recent[];
  /** Today has a wear already. */
  another: boolean;
  onLog: (id: string, draft: WearDraft) => unknown;
}

export function Invitation({ recents, another, onLog }: Props): ReactElement {
  const styles = useStyles();
  // One id for as long as the offer is shown, so that a second tap finds it taken.
  const [id] = useState(newId);
  const [finding, setFinding] = useState(false);

  function log(layers: WearDraft['layers']): void {
    onLog(id, {
      layers,
      when: null,
      occasion: null,
      rating: null,
      longevityHours: null,
      notes: '',
    });
  }

  return (
    <View style={styles.invitation}>
      <View style={styles.words}>
        <Row spread>
          <Text preset="overline">Today</Text>
          <Button variant="text" icon="search" label="Find…" onPress={() => setFinding(true)} />
        </Row>
        <Text preset="heading" heading={2} style={styles.question}>
          {another ? 'What else are you wearing?' : 'What are you wearing?'}
        </Text>
      </View>
      {recents.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.recents}
        >
          {recents.map((recent) => (
            <RecentChip
              key={recent.key}
              recent={recent}
              twins={recents.filter((other) => other !== recent && title(other) === title(recent))}
              onPress={() => log(recent.layers)}
            />
          ))}
        </ScrollView>
      )}
      <FragrancePicker
        open={finding}
        title="What are you wearing?"
        onClose={() => setFinding(false)}
        onPick={({ id: fragranceId, usualSprays }) => log([{ fragranceId, sprays: usualSprays }])}
      />
    </View>
  );
}

function title({ layers }: Recent): string {
  return layers.map((layer) => layer.name).join(' + ');
}

function formats({ layers }: Recent): string {
  return layers.map((layer) => FORMAT_LABELS[layer.format]).join(' + ');
}

interface ChipProps {
  recent: Recent;
  /** Other recents with the same name, such as the decant of a bottle. */
  twins: Recent[];
  onPress: () => void;
}

function RecentChip({ recent, twins, onPress }: ChipProps): ReactElement {
  const styles = useStyles();
  const dose = totalSprays(recent.layers, useFormat());
  const sameFormat = twins.some((twin) => formats(twin) === formats(recent));
  const houses = recent.layers.map((layer) => layer.house).join(' + ');
  const which = twins.length === 0 ? [] : [sameFormat ? houses : formats(recent)];
  return (
    <Touchable
      testID="quick-log"
      aria-label={[`Log ${title(recent)}`, ...which, dose].join(', ')}
      onPress={onPress}
      style={styles.chip}
    >
      <WearNames
        preset="nameSmall"
        align="center"
        names={recent.layers.map((layer) => layer.name)}
      />
      <Text preset="label" tone="accent" align="center">
        {[...which, `+ ${dose}`].join(' · ')}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  invitation: { paddingBottom: space.md },
  words: { paddingHorizontal: space.lg },
  question: { marginTop: -10, pointerEvents: 'none' },
  recents: {
    flexGrow: 1,
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: 10,
    paddingBottom: space.xs,
  },
  chip: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 2,
    maxWidth: scalable(230),
    paddingHorizontal: space.md,
    paddingVertical: 10,
    backgroundColor: colors.selected,
    borderRadius: radius.input,
  },
}));
