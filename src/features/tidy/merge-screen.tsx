import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { FragrancePicker } from '@/components/fragrance/fragrance-picker';
import { FragranceRow } from '@/components/fragrance/fragrance-row';
import { KeepLevelsSwitch } from '@/components/jobs/keep-levels-switch';
import { useGoBack } from '@/components/navigation/use-go-back';
import { useSubmit } from '@/components/use-submit';
import { couldBeOneContainer } from '@/domain/tidy/duplicate';
import { useToday } from '@/platform/time/use-clock';
import type { FragranceSummary } from '@/store/ledger/summary';
import { useLiveQuery } from '@/store/react/use-live-query';
import { getMergeView } from '@/store/tidy/merge-view';
import { transfer } from '@/store/tidy/transfer';
import { Button } from '@/ui/controls/button';
import { Notice } from '@/ui/messages/notice';
import { SectionHeading } from '@/ui/controls/section-heading';
import { SwitchRow } from '@/ui/controls/toggle-row';
import { EmptyState } from '@/ui/screen/empty-state';
import { Screen } from '@/ui/screen/screen';
import { Text } from '@/ui/text/text';

import { MergeDetails } from './merge-details';
import { SideBalance } from './side-balance';
import { UndoNotice } from './undo-notice';

export function MergeScreen(): ReactElement {
  const { id, into, tidying } = useLocalSearchParams<{
    id: string;
    into?: string;
    tidying?: string;
  }>();
  const goBack = useGoBack('/');
  const today = useToday();
  const [choice, setChoice] = useState({
    fromId: id,
    toId: into ?? null,
    withAmounts: null as boolean | null,
  });
  const [keepLevels, setKeepLevels] = useState(true);
  const [picking, setPicking] = useState<'fromId' | 'toId' | null>(null);
  const [merged, setMerged] = useState(false);
  const { submit, busy, failure } = useSubmit({ close: tidying ? goBack : () => setMerged(true) });
  const view = useLiveQuery(getMergeView, choice);
  if (!view) return <Screen loading onCancel={goBack} />;

  const { duplicate, kept, preview } = view;
  const side = picking ?? 'toId';
  const pair = { fromId: choice.fromId, toId: kept?.id ?? null, withAmounts: null };

  function merge(toId: string): void {
    setChoice({ ...choice, toId });
    void submit(transfer, { ...choice, toId }, keepLevels);
  }

  /** The screen behind this one may be that of the record that went. */
  function showKept(): void {
    router.dismissTo('/');
    if (kept) router.push(`/fragrances/${kept.id}`);
  }

  const row = (fragrance: FragranceSummary, onPress: () => void): ReactElement => (
    <FragranceRow bleed fragrance={fragrance} today={today} onPress={onPress} />
  );

  if (merged) {
    return (
      <Screen title="Merged" footer={<Button label="Done" onPress={showKept} />}>
        <UndoNotice onUndone={() => setMerged(false)} />
        {kept && row(kept, showKept)}
        <Text preset="callout" tone="secondary">
          You can also undo this later, under Tidy up in Settings.
        </Text>
      </Screen>
    );
  }
  if (!duplicate) {
    const gone = (
      <EmptyState title="This fragrance isn’t here" message="It has been deleted or merged." />
    );
    return <Screen onCancel={goBack}>{busy ? null : gone}</Screen>;
  }

  const shown = typeof preview === 'object' ? preview : null;
  const refusal = failure?.message ?? (typeof preview === 'string' ? preview : null);
  return (
    <Screen
      title="Merge a duplicate"
      onCancel={goBack}
      footer={
        <>
          {refusal && <Notice tone="error" message={refusal} />}
          {shown && (
            <SideBalance label="Balance that stays" side={shown.to} keepLevels={keepLevels} />
          )}
          <Button
            label="Merge"
            busy={busy}
            disabled={!shown}
            onPress={() => kept && merge(kept.id)}
          />
        </>
      }
    >
      <View>
        <SectionHeading
          title="This one goes"
          action={
            kept
              ? {
                  label: 'Swap',
                  'aria-label': 'Swap the two',
                  onPress: () => setChoice({ ...pair, fromId: kept.id, toId: duplicate.id }),
                }
              : undefined
          }
        />
        {row(duplicate, () => setPicking('fromId'))}
      </View>
      <View>
        <SectionHeading
          title="This one stays"
          action={{
            label: kept ? 'Change' : 'Choose',
            'aria-label': `${kept ? 'Change' : 'Choose'} the one that stays`,
            onPress: () => setPicking('toId'),
          }}
        />
        {kept ? (
          row(kept, () => setPicking('toId'))
        ) : (
          <Text preset="callout" tone="secondary">
            Choose the other record of this container. It takes over the wears, tags and notes.
          </Text>
        )}
      </View>
      {shown && kept && (
        <>
          {!couldBeOneContainer(duplicate, kept) && (
            <Notice
              tone="warning"
              message="They differ in format or size. If you really have both, keep them, and use Move wears instead."
            />
          )}
          <MergeDetails preview={shown} kept={kept} />
          <View>
            {view.hasAmounts && (
              <SwitchRow
                label="Count its levels and corrections"
                detail="On if both records are of the same container. The newest level of the two then holds."
                value={choice.withAmounts ?? couldBeOneContainer(duplicate, kept)}
                onChange={(withAmounts) => setChoice({ ...choice, withAmounts })}
              />
            )}
            <KeepLevelsSwitch
              count={shown.to.shift === 0 ? 0 : 1}
              value={keepLevels}
              onChange={setKeepLevels}
            />
          </View>
        </>
      )}
      <FragrancePicker
        open={picking !== null}
        title={side === 'fromId' ? 'Which one goes?' : 'Which one stays?'}
        exclude={[duplicate.id, kept?.id ?? '']}
        onPick={(picked) => setChoice({ ...pair, [side]: picked.id })}
        onClose={() => setPicking(null)}
      />
    </Screen>
  );
}
