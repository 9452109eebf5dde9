import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Stock } from '@/domain/amounts';
import type { Day, Fragrance } from '@/domain/model';
import type { FragranceSummary } from '@/store/ledger/summary';
import { useFormat } from '@/store/react/settings-provider';
import { CheckMark } from '@/ui/controls/toggle-row';
import { Touchable, type TouchableProps } from '@/ui/controls/touchable';
import { Span, Text } from '@/ui/text/text';
import { makeStyles } from '@/ui/theme/theme';
import { size, space } from '@/ui/theme/tokens';
import { scalable } from '@/ui/theme/typography';

import { FragranceMeta } from './fragrance-meta';
import { FragranceVessel } from './fragrance-vessel';
import { balanceText, isGone, NEVER_WORN, spokenLabel, stockWarning } from './fragrance-words';
import { SmallRating } from './small-rating';

/** The amount left, after a word of warning where one is due. */
function FragranceBalance({
  fragrance,
}: {
  fragrance: Stock & Pick<Fragrance, 'status'>;
}): ReactElement {
  const format = useFormat();
  const warning = stockWarning(fragrance);
  const quiet = isGone(fragrance) || !fragrance.tracked;
  return (
    <Text
      preset={fragrance.tracked ? 'amount' : 'meta'}
      tone={quiet ? 'secondary' : 'ink'}
      align="right"
    >
      {warning && <Span preset="caption" tone="danger" strong>{`${warning} `}</Span>}
      {balanceText(fragrance, format)}
    </Text>
  );
}

interface Props extends Omit<TouchableProps, 'children' | 'feedback'> {
  fragrance: FragranceSummary;
  today: Day;
  /** Its detail is open beside the list. */
  current?: boolean;
  /** Makes the row a checkbox. */
  checked?: boolean;
  divider?: boolean;
  /** For a parent that has margins of its own: the highlight reaches through them. */
  bleed?: boolean;
  /** Takes the place of the balance and the last wear. */
  trailing?: ReactNode;
}

export function FragranceRow({
  fragrance,
  today,
  current,
  checked,
  bleed,
  divider = !bleed,
  trailing,
  style,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  const choosing = checked !== undefined;
  const marked = current || checked;
  return (
    <Touchable
      feedback="highlight"
      role={choosing ? 'checkbox' : 'button'}
      aria-checked={checked}
      aria-current={current || undefined}
      accessibilityState={{ selected: current }}
      aria-label={spokenLabel(fragrance, format, today)}
      {...rest}
      style={[
        styles.row,
        bleed && styles.bleed,
        marked && styles.marked,
        current && styles.current,
        style,
      ]}
    >
      {choosing ? (
        <View style={styles.check}>
          <CheckMark checked={checked} />
        </View>
      ) : (
        <FragranceVessel fragrance={fragrance} />
      )}
      <View style={[styles.body, divider && !marked && styles.divider]}>
        <View style={styles.words}>
          <View style={styles.line}>
            <View style={[styles.lead, styles.title]}>
              <Text
                preset="name"
                tone={isGone(fragrance) ? 'secondary' : 'ink'}
                style={styles.name}
              >
                {fragrance.name}
              </Text>
              {fragrance.rating !== null && <SmallRating value={fragrance.rating} />}
            </View>
            {!trailing && <FragranceBalance fragrance={fragrance} />}
          </View>
          <View style={styles.line}>
            <FragranceMeta
              fragrance={fragrance}
              house={fragrance.house}
              onSelected={marked}
              style={styles.lead}
            />
            {!trailing && (
              <Text preset="meta" align="right">
                {fragrance.lastWornDay ? format.shortAgo(fragrance.lastWornDay, today) : NEVER_WORN}
              </Text>
            )}
          </View>
        </View>
        {trailing}
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: space.margin,
  },
  bleed: { marginHorizontal: -space.margin },
  marked: { backgroundColor: colors.selected },
  current: { boxShadow: `inset 3px 0 0 ${colors.accent}` },
  // As wide as a vessel, so that the words stay where they are.
  check: { width: 28, alignItems: 'center' },
  // With large text the figures drop below the words.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.sm,
    minHeight: size.collectionRow,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: 'transparent',
  },
  divider: { borderColor: colors.hairline },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: scalable(104), gap: 2 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'flex-end',
    columnGap: space.sm,
  },
  lead: { flexGrow: 1, flexShrink: 1, flexBasis: scalable(104) },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  name: { flexShrink: 1 },
}));
