import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FORMAT_LABELS } from '@/domain/labels';
import type { ContainerFormat } from '@/domain/model';
import { toggled } from '@/lib/options';
import { FIRST_PAGE, longerPage } from '@/lib/paging';
import {
  getShelf,
  SHELF_KEY,
  type ShelfGroup,
  type ShelfGrouping,
  type ShelfLine as Line,
} from '@/store/fragrances/shelf';
import { useFormat } from '@/store/react/settings-provider';
import { useLiveQuery } from '@/store/react/use-live-query';
import { Button } from '@/ui/controls/button';
import { TextTabs } from '@/ui/controls/text-tabs';
import { Row } from '@/ui/layout/layout';
import { List } from '@/ui/list/list';
import { Screen } from '@/ui/screen/screen';
import { Text } from '@/ui/text/text';
import { size, space } from '@/ui/theme/tokens';

import { roundVolume } from '../totals';
import { useRemember } from '../use-remember';
import { PLACE_WIDTH, ShelfLine } from './shelf-line';

const LINE_HEIGHT = 116;
const LIKELY_WIDTH = 8 * PLACE_WIDTH;

const GROUPINGS = [
  { value: 'format', label: 'By format' },
  { value: 'house', label: 'By house' },
] as const;

const keyOf = ({ key }: Line): string => key;
const kindOf = (line: Line): string => ('group' in line ? 'group' : 'containers');

interface Props {
  savedGrouping: ShelfGrouping;
  /** Goes above the shelf, and scrolls with it. */
  children: ReactNode;
  onOpen: (id: string) => void;
}

export function ShelfPane({ savedGrouping, children, onOpen }: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(LIKELY_WIDTH);
  const start = { open: [] as string[], lines: FIRST_PAGE.limit };
  const [view, setView] = useState({ ...start, by: savedGrouping });
  const perLine = Math.max(1, Math.floor(width / (PLACE_WIDTH * fontScale)));
  const shelf = useLiveQuery(getShelf, { ...view, perLine });
  const shownBy = shelf?.by;
  useRemember(SHELF_KEY, shownBy);

  const toggle = (key: string): void =>
    setView((before) => ({ ...before, open: toggled(before.open, key) }));

  function readMore(): void {
    setView({ ...view, lines: longerPage({ limit: shelf!.lines.length }).limit });
  }

  return (
    <Screen scroll={false}>
      <List
        items={shelf?.lines}
        keyOf={keyOf}
        getItemType={kindOf}
        rowHeight={LINE_HEIGHT}
        paging={{ view: shownBy, readMore: shelf?.more ? readMore : undefined }}
        renderItem={(line) =>
          'group' in line ? (
            <GroupHeading group={line.group} by={shownBy!} onToggle={toggle} />
          ) : (
            <ShelfLine containers={line.containers} perLine={perLine} onOpen={onOpen} />
          )
        }
        header={
          <View style={styles.header}>
            {children}
            {/* Out of sight it has no width. */}
            <Row spread onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
              <Text preset="heading" heading={2}>
                Shelf
              </Text>
              <TextTabs
                label="Arrange the shelf"
                options={GROUPINGS}
                value={view.by}
                onChange={(by) => setView({ ...start, by })}
                style={styles.tabs}
              />
            </Row>
          </View>
        }
        empty={
          <Text tone="secondary" style={styles.empty}>
            The shelf holds what you own. Everything in your collection is finished or gone.
          </Text>
        }
      />
    </Screen>
  );
}

interface HeadingProps {
  group: ShelfGroup;
  by: ShelfGrouping;
  onToggle: (key: string) => void;
}

function GroupHeading({ group, by, onToggle }: HeadingProps): ReactElement {
  const format = useFormat();
  const { key, house, count, volume, open } = group;
  const title = by === 'house' ? house : `${FORMAT_LABELS[key as ContainerFormat]}s`;
  const label = open ? 'Show fewer' : `See all ${format.number(count)}`;
  return (
    <Row style={styles.heading}>
      <Text preset="overline" heading={3} style={styles.title}>
        {title}
      </Text>
      {volume > 0 && <Text preset="meta">{roundVolume(volume, format)}</Text>}
      {open !== null && (
        <Button
          small
          variant="text"
          label={label}
          aria-label={`${label}, ${title}`}
          aria-expanded={open}
          onPress={() => onToggle(key)}
          style={styles.toggle}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.margin, paddingTop: space.lg, gap: space.sm },
  tabs: { marginRight: -10 },
  heading: {
    minHeight: size.touch,
    alignContent: 'center',
    paddingHorizontal: space.margin,
    rowGap: 0,
  },
  title: { flexShrink: 1 },
  toggle: { marginLeft: 'auto' },
  empty: { padding: space.margin },
});
