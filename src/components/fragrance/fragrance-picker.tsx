import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { idOf } from '@/domain/ids';
import { useToday } from '@/platform/time/use-clock';
import { listCollection, listSummaries } from '@/store/fragrances/collection';
import type { FragranceSummary } from '@/store/ledger/summary';
import { useCommands } from '@/store/react/use-commands';
import { usePagedQuery } from '@/store/react/use-paged-query';
import { Button } from '@/ui/controls/button';
import { SearchBar } from '@/ui/fields/search-bar';
import { List } from '@/ui/list/list';
import { EmptyState } from '@/ui/screen/empty-state';
import { Sheet } from '@/ui/sheet/sheet';
import { size, space } from '@/ui/theme/tokens';

import { NearMatches } from '../near-matches';
import { requestFragrance } from './fragrance-request';
import { FragranceRow } from './fragrance-row';

interface Props {
  open: boolean;
  title?: string;
  /** The ids of fragrances that can't be chosen. */
  exclude?: readonly string[];
  /** Called after `onClose`. */
  onPick: (fragrance: FragranceSummary) => void;
  onClose: () => void;
}

/** The whole collection: the last worn first, and what is gone last. */
export function FragrancePicker({
  open,
  title = 'Choose a fragrance',
  exclude,
  onPick,
  onClose,
}: Props): ReactElement {
  // The owner keeps the picker open meanwhile, and so remembers what it was opened for.
  const [adding, setAdding] = useState<{ addedId?: string }>();

  function pick(fragrance: FragranceSummary): void {
    onClose();
    onPick(fragrance);
  }

  function add(name: string): void {
    setAdding({});
    requestFragrance({ name, onAdded: (addedId) => setAdding({ addedId }) });
  }

  function resume(added: FragranceSummary | undefined): void {
    setAdding(undefined);
    if (added) pick(added);
  }

  return (
    <>
      <Sheet full open={open && !adding} title={title} onClose={onClose}>
        <Choices exclude={exclude} onPick={pick} onAdd={add} />
      </Sheet>
      {adding && <AwaitReturn addedId={adding.addedId} onReturn={resume} />}
    </>
  );
}

interface AwaitReturnProps {
  addedId: string | undefined;
  /** Gets nothing if the form was cancelled. */
  onReturn: (added: FragranceSummary | undefined) => void;
}

/** Waits for this screen to go behind the fragrance form and come to the front again. */
function AwaitReturn({ addedId, onReturn }: AwaitReturnProps): null {
  const { read } = useCommands();
  const inFront = useIsFocused();
  const hasLeft = useRef(false);
  const finish = useEffectEvent(async (): Promise<void> => {
    const ids = addedId ? [addedId] : [];
    const added = await read(listSummaries, ids);
    onReturn(added.ok ? added.result[0] : undefined);
  });
  useEffect(() => {
    if (!inFront) hasLeft.current = true;
    else if (hasLeft.current) void finish();
  }, [inFront]);
  return null;
}

interface ChoicesProps extends Pick<Props, 'exclude' | 'onPick'> {
  onAdd: (name: string) => void;
}

function Choices({ exclude = [], onPick, onAdd }: ChoicesProps): ReactElement {
  const { read } = useCommands();
  const today = useToday();
  const [search, setSearch] = useState('');
  const filter = { search, sort: 'lastWorn' } as const;
  const { rows, outdated, paging } = usePagedQuery(listCollection, filter);
  const canChoose = ({ id }: FragranceSummary): boolean => !exclude.includes(id);

  // Read afresh, since the rows on screen can be a keystroke behind.
  async function pickFirstMatch(): Promise<void> {
    if (!search.trim()) return;
    const page = { limit: exclude.length + 1 };
    const matches = await read(listCollection, filter, page);
    const first = matches.ok && matches.result.find(canChoose);
    // A near match is a guess, so it takes a tap.
    if (first && !first.near) onPick(first);
  }

  const reason = rows?.length ? 'allChosen' : search ? 'noMatch' : 'none';
  return (
    <>
      <View style={styles.search}>
        <SearchBar
          autoFocus
          placeholder="House or name"
          value={search}
          onChangeText={setSearch}
          onSubmitEditing={pickFirstMatch}
        />
      </View>
      <NearMatches
        rows={rows}
        actions={[{ label: 'Add fragrance', onPress: () => onAdd(search.trim()) }]}
      />
      <List
        items={rows?.filter(canChoose)}
        keyOf={idOf}
        rowHeight={size.collectionRow}
        paging={paging}
        renderItem={(fragrance) => (
          <FragranceRow
            testID="picker-row"
            fragrance={fragrance}
            today={today}
            onPress={() => onPick(fragrance)}
          />
        )}
        empty={
          outdated && !search ? null : (
            <EmptyState {...NOTHING_TO_CHOOSE[reason]}>
              <Button
                variant="tonal"
                icon="add"
                label="Add fragrance"
                onPress={() => onAdd(search.trim())}
              />
            </EmptyState>
          )
        }
      />
    </>
  );
}

const NOTHING_TO_CHOOSE = {
  none: { title: 'No fragrances yet', message: 'Add a bottle, decant or sample first.' },
  noMatch: { title: 'No match', message: 'Try fewer letters, or add it to your collection.' },
  allChosen: { title: 'Nothing else to choose', message: 'Add another bottle, decant or sample.' },
};

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.margin, paddingTop: space.xs, paddingBottom: space.sm },
});
