import { useId, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { FragranceVessel } from '@/components/fragrance/fragrance-vessel';
import { WearNames } from '@/components/wear/wear-names';
import { totalSprays } from '@/components/wear/wear-words';
import { isolated, type Formatter } from '@/domain/formatter';
import { FORMAT_LABELS } from '@/domain/labels';
import { useFormat } from '@/store/react/settings-provider';
import type { SuggestedLayer } from '@/store/today/suggestions';
import { Touchable } from '@/ui/controls/touchable';
import { Span, Text } from '@/ui/text/text';
import { makeStyles } from '@/ui/theme/theme';
import { radius, space } from '@/ui/theme/tokens';
import { usePending } from '@/ui/use-pending';

const WIDEST = 380;
const MARGINS = 66;
/** Of the next chip. */
const GLIMPSE = 10;

/** Empty where the name is enough. */
function whichContainer({ fragrance, hasDouble }: SuggestedLayer, format: Formatter): string {
  const { qualifier, size } = fragrance;
  if (!hasDouble || size === null) return qualifier ?? '';
  return `${qualifier ?? FORMAT_LABELS[fragrance.format]} ${format.size(size)}`;
}

interface Props {
  layers: SuggestedLayer[];
  why: string;
  alone: boolean;
  onLog: () => Promise<void>;
}

export function SuggestionChip({ layers, why, alone, onLog }: Props): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  const { width, fontScale } = useWindowDimensions();
  const room = width - MARGINS - (alone ? 0 : GLIMPSE);
  const [taken, whileSaving] = usePending<true>();
  const whyId = useId();
  const dose = totalSprays(layers, format);
  const names = layers.map((layer) => ({
    name: layer.fragrance.name,
    qualifier: whichContainer(layer, format),
  }));
  // In a combination it stays beside the name that it belongs to.
  const which = names.length === 1 ? names[0]!.qualifier : '';
  const spoken = names.map(({ name, qualifier }) => (qualifier ? `${name}, ${qualifier}` : name));
  return (
    <Touchable
      testID="quick-log"
      aria-label={`Log ${spoken.join(' + ')}, ${dose}`}
      aria-describedby={whyId}
      accessibilityHint={why}
      aria-busy={taken}
      onPress={() => void whileSaving(true, onLog())}
      style={[styles.chip, taken && styles.taken, { maxWidth: Math.min(WIDEST * fontScale, room) }]}
    >
      <View style={styles.vessels}>
        {layers.map(({ fragrance }) => (
          <View key={fragrance.id} style={fragrance.format !== 'bottle' && styles.slim}>
            <FragranceVessel fragrance={fragrance} height={layers.length > 1 ? 34 : 46} />
          </View>
        ))}
      </View>
      <View style={styles.words}>
        <WearNames
          numberOfLines={names.length + 1}
          preset="nameSmall"
          names={which ? [names[0]!.name] : names}
        />
        <Text ltr preset="caption" style={styles.why}>
          {which ? (
            <Span tone="ink" strong>
              {isolated(which)}
            </Span>
          ) : null}
          {which ? ' · ' : null}
          <Span id={whyId}>{why}</Span>
        </Text>
        <Text preset="label" tone="accent">{`Log ${dose}`}</Text>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  chip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 10,
    paddingRight: space.md,
    paddingVertical: 10,
    backgroundColor: colors.selected,
    borderRadius: radius.input,
  },
  taken: { opacity: 0.6 },
  vessels: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  // An atomizer or a vial fills only the middle of its drawing.
  slim: { marginHorizontal: -space.xs },
  words: { flexShrink: 1, gap: 1 },
  why: { fontWeight: '400' },
}));
