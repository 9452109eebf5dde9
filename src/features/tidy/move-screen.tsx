import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FragranceRow } from '@/components/fragrance/fragrance-row';
import { KeepLevelsSwitch } from '@/components/jobs/keep-levels-switch';
import { useGoBack } from '@/components/navigation/use-go-back';
import { useSubmit } from '@/components/use-submit';
import { idOf } from '@/domain/ids';
import { containerKind } from '@/domain/ledger/corrections';
import { useToday } from '@/platform/time/use-clock';
import { getFragrance, listOtherContainers } from '@/store/fragrances/detail';
import { useFormat } from '@/store/react/settings-provider';
import { useLiveQuery } from '@/store/react/use-live-query';
import { listMovableWears } from '@/store/tidy/queries';
import { previewTransfer, transfer, type Move } from '@/store/tidy/transfer';
import { Button } from '@/ui/controls/button';
import { Notice } from '@/ui/messages/notice';
import { SectionHeading } from '@/ui/controls/section-heading';
import { CheckboxRow } from '@/ui/controls/toggle-row';
import { Column } from '@/ui/layout/layout';
import { List } from '@/ui/list/list';
import { EmptyState } from '@/ui/screen/empty-state';
import { Screen } from '@/ui/screen/screen';
import { Sheet } from '@/ui/sheet/sheet';
import { Text } from '@/ui/text/text';
import { size, space } from '@/ui/theme/tokens';

import { SideBalance } from './side-balance';
import { UndoNotice } from './undo-notice';

interface ConfirmProps {
  move: Move;
  onMoved: () => void;
}

function Confirm({ move, onMoved }: ConfirmProps): ReactElement | null {
  const format = useFormat();
  const preview = useLiveQuery(previewTransfer, move);
  const [keepLevels, setKeepLevels] = useState(true);
  const { submit, busy, failure } = useSubmit({ close: onMoved });
  if (preview === undefined) return null;
  if (typeof preview === 'string') return <Notice tone="error" message={preview} />;

  const { from, to, layered } = preview;
  const words = [
    from.fragrance.sprayRate !== to.fragrance.sprayRate &&
      `The sprays will count at that container’s rate, ${format.sprayRate(to.fragrance.sprayRate)}.`,
    layered > 0 && `In ${format.count(layered, 'wear')} with both, the two layers become one.`,
  ].filter(Boolean);
  return (
    <>
      <Column gap="sm">
        <SideBalance
          label={`From the ${containerKind(from.fragrance)}`}
          side={from}
          keepLevels={keepLevels}
        />
        <SideBalance
          label={`To the ${containerKind(to.fragrance)}`}
          side={to}
          keepLevels={keepLevels}
        />
      </Column>
      {words.length > 0 && (
        <Text preset="callout" tone="secondary">
          {words.join(' ')}
        </Text>
      )}
      <KeepLevelsSwitch
        count={[from, to].filter(({ shift }) => shift !== 0).length}
        value={keepLevels}
        onChange={setKeepLevels}
      />
      {failure && <Notice tone="error" message={failure.message} />}
      <Button label="Move" busy={busy} onPress={() => void submit(transfer, move, keepLevels)} />
    </>
  );
}

export function MoveScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const goBack = useGoBack(`/fragrances/${id}`);
  const format = useFormat();
  const today = useToday();
  const source = useLiveQuery(getFragrance, id);
  const others = useLiveQuery(listOtherContainers, id);
  const wears = useLiveQuery(listMovableWears, id);
  const [pickedId, setPickedId] = useState<string>();
  const [chosen, setChosen] = useState<ReadonlySet<string>>(new Set());
  const [confirming, setConfirming] = useState(false);
  const [moved, setMoved] = useState(false);
  const frame = {
    title: 'Move wears',
    back: { label: source?.name ?? 'Collection', onPress: goBack },
  };
  if (source === undefined || !others || !wears) return <Screen loading {...frame} />;
  if (!source || others.length === 0) {
    return (
      <Screen {...frame}>
        <EmptyState
          icon="bottle"
          title="No other container"
          message="Wears move between the containers of one fragrance. Add the other one first."
        />
      </Screen>
    );
  }

  const likely = others.find(({ scentKey }) => scentKey === source.scentKey) ?? others[0]!;
  const toId = pickedId ?? likely.id;
  const all = chosen.size === wears.length;
  const subject = format.count(chosen.size, 'wear');

  function toggle(wearId: string): void {
    const next = new Set(chosen);
    if (!next.delete(wearId)) next.add(wearId);
    setChosen(next);
  }

  function finish(): void {
    setConfirming(false);
    setChosen(new Set());
    setMoved(true);
  }

  const selectAll = {
    label: all ? 'Select none' : 'Select all',
    onPress: () => setChosen(new Set(all ? [] : wears.map(idOf))),
  };
  return (
    <Screen
      {...frame}
      scroll={false}
      footer={
        moved && chosen.size === 0 ? (
          <UndoNotice onUndone={() => setMoved(false)} />
        ) : (
          <Button
            label={chosen.size > 0 ? `Move ${subject}…` : 'Choose wears to move'}
            disabled={chosen.size === 0}
            onPress={() => setConfirming(true)}
          />
        )
      }
    >
      <List
        items={wears}
        keyOf={idOf}
        rowHeight={size.collectionRow}
        header={
          <>
            <SectionHeading title="To" style={styles.heading} />
            <View collapsable={false} role="radiogroup" aria-label="To">
              {others.map((other) => (
                <FragranceRow
                  key={other.id}
                  role="radio"
                  divider={false}
                  fragrance={other}
                  today={today}
                  checked={other.id === toId}
                  onPress={() => setPickedId(other.id)}
                />
              ))}
            </View>
            <SectionHeading
              title={`From the ${containerKind(source)}`}
              action={wears.length > 0 ? selectAll : undefined}
              style={styles.heading}
            />
          </>
        }
        renderItem={(wear) => (
          <View style={styles.inset}>
            <CheckboxRow
              label={`${format.day(wear.day, today)} · ${format.count(wear.sprays, 'spray')}`}
              detail={wear.occasion ?? undefined}
              value={chosen.has(wear.id)}
              onChange={() => toggle(wear.id)}
            />
          </View>
        )}
        empty={<EmptyState icon="log" title="No wears from this container" />}
      />
      <Sheet open={confirming} title={`Move ${subject}?`} onClose={() => setConfirming(false)}>
        <Confirm move={{ fromId: id, toId, wearIds: [...chosen] }} onMoved={finish} />
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: space.margin },
  heading: { paddingHorizontal: space.margin, marginTop: space.lg, marginBottom: space.sm },
});
