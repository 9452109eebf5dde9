import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FragranceVessel } from '@/components/fragrance/fragrance-vessel';
import { balanceText, stockWarning } from '@/components/fragrance/fragrance-words';
import { isolated } from '@/domain/formatter';
import { FORMAT_LABELS } from '@/domain/labels';
import type { Amount, ContainerFormat } from '@/domain/model';
import type { Shelved } from '@/store/fragrances/shelf';
import { useFormat } from '@/store/react/settings-provider';
import { Touchable } from '@/ui/controls/touchable';
import { Span, Text } from '@/ui/text/text';
import { makeStyles } from '@/ui/theme/theme';
import { radius, space } from '@/ui/theme/tokens';
import { scalable } from '@/ui/theme/typography';

/** The least width of a container's place. */
export const PLACE_WIDTH = 78;

const COMMON: Record<ContainerFormat, { size: Amount; height: number }> = {
  bottle: { size: 10000, height: 68 },
  decant: { size: 1000, height: 62 },
  sample: { size: 200, height: 56 },
};

/** Grows gently, so that a vial can be seen beside a flacon. */
function heightOf({ format, size }: Shelved): number {
  const common = COMMON[format];
  const scale = size ? (size / common.size) ** 0.2 : 1;
  return Math.round(common.height * Math.min(1.15, Math.max(0.7, scale)));
}

interface Props {
  containers: Shelved[];
  perLine: number;
  onOpen: (id: string) => void;
}

export function ShelfLine({ containers, perLine, onOpen }: Props): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  const place = { flexBasis: `${Math.floor(10_000 / perLine) / 100}%` } as const;
  const stand = [styles.stand, { height: Math.max(...containers.map(heightOf)) + space.xs }];
  const spare = perLine - containers.length;
  return (
    <View style={styles.line}>
      {containers.map((container) => {
        const { id, house, name } = container;
        const warning = stockWarning(container);
        const amount = balanceText(container, format);
        const spoken = [name, house, FORMAT_LABELS[container.format], amount, warning];
        return (
          <Touchable
            key={id}
            testID="shelf-item"
            feedback="highlight"
            aria-label={spoken.filter(Boolean).join(', ')}
            onPress={() => onOpen(id)}
            style={[styles.place, place]}
          >
            <View style={stand}>
              <FragranceVessel fragrance={container} height={heightOf(container)} />
            </View>
            <Text numberOfLines={3} preset="nameTiny" align="center" style={styles.name}>
              {isolated(name)}
              {warning && <Span preset="caption" tone="danger">{` ${warning}`}</Span>}
            </Text>
          </Touchable>
        );
      })}
      {spare > 0 && <View style={[stand, styles.spare]} />}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  // With large text a line wraps, and each place brings its own piece of the board.
  line: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: space.margin },
  place: { minWidth: scalable(PLACE_WIDTH), borderRadius: radius.badge },
  stand: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderBottomWidth: 1,
    borderColor: colors.outline,
  },
  spare: { flexGrow: 1 },
  name: { minHeight: scalable(36), paddingTop: 6, paddingHorizontal: 2 },
}));
