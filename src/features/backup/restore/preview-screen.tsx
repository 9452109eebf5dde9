import { useRef, useState, type ReactElement } from 'react';
import { View, type ScrollViewInstance, type ViewProps } from 'react-native';

import { BalanceChanges } from '@/components/jobs/balance-changes';
import { JobProgress } from '@/components/jobs/job-progress';
import { KeepLevelsSwitch } from '@/components/jobs/keep-levels-switch';
import { RecordList } from '@/components/jobs/record-list';
import { SettingChanges } from '@/components/jobs/setting-changes';
import { useGuardedJob } from '@/components/jobs/use-guarded-job';
import { momentText } from '@/components/jobs/words';
import { useGoBack } from '@/components/navigation/use-go-back';
import { useLeaveGuard } from '@/components/navigation/use-leave-guard';
import { BACKUP_VERSION } from '@/domain/backup/format';
import { balancesAfter } from '@/domain/backup/merge/balances';
import type { LaterSide } from '@/domain/backup/merge/conflicts';
import { countReached } from '@/domain/ledger/settle';
import type { RestorePreview } from '@/store/backup/jobs';
import { mergeBackup, replaceWithBackup, type RestoreOutcome } from '@/store/backup/restore';
import { useFormat } from '@/store/react/settings-provider';
import { Button } from '@/ui/controls/button';
import { Notice } from '@/ui/messages/notice';
import { SectionHeading } from '@/ui/controls/section-heading';
import { toast } from '@/ui/messages/toast';
import { Column, Row } from '@/ui/layout/layout';
import { Screen } from '@/ui/screen/screen';
import { Span, Text } from '@/ui/text/text';

import { StatusCard } from '../status-card';
import { CountsTable } from './counts-table';
import { DeletionQuestion } from './deletion-question';
import { ReplaceSheet } from './replace-sheet';
import { useDeletionChoices } from './use-deletion-choices';

// True whichever button is pressed, since it shows behind Replace's confirmation too.
const EDITED: Record<LaterSide, string> = {
  device: 'edited later on this device',
  backup: 'edited later in the backup',
  both: 'has a later edit on each side',
};

/** The fragrances and wears that differ between the two sides. */
function Conflicts({ preview }: { preview: RestorePreview }): ReactElement | null {
  const { conflicts, nameOf } = preview;
  const ids = [...conflicts.later.keys()];
  if (ids.length === 0) return null;

  const noteOf = (id: string): string => EDITED[conflicts.later.get(id)!];
  return (
    <Column gap="xs">
      <SectionHeading title="Different in the backup" />
      <RecordList ids={ids} nameOf={nameOf} noteOf={noteOf} />
    </Column>
  );
}

/** Any taller, as with large text, and the footer would leave the preview no room. */
const MAX_FOOTER_TEXT = 60;

function Explanation({ onLayout }: Pick<ViewProps, 'onLayout'>): ReactElement {
  return (
    <View onLayout={onLayout}>
      <Text preset="meta">
        <Span tone="ink" strong>
          Merge
        </Span>{' '}
        adds what is new and keeps the later edit.{'\n'}
        <Span tone="ink" strong>
          Replace
        </Span>{' '}
        erases this device’s data first.
      </Text>
    </View>
  );
}

interface Props {
  preview: RestorePreview;
  onRestored: (outcome: RestoreOutcome) => void;
}

export function PreviewScreen({ preview, onRestored }: Props): ReactElement {
  const { backup, snapshot, conflicts, nameOf } = preview;
  const format = useFormat();
  const job = useGuardedJob();
  const { plan, questions, answers, deleted, answer } = useDeletionChoices(preview, job);
  const [keepLevels, setKeepLevels] = useState(true);
  const [replacing, setReplacing] = useState(false);
  const [triedMerge, setTriedMerge] = useState(false);
  const [crowded, setCrowded] = useState(false);
  const scroll = useRef<ScrollViewInstance>(null);
  const busy = job.progress !== null;
  const unanswered = questions.some(({ key }) => !answers[key]);
  const chosen = !keepLevels || questions.some(({ key }) => answers[key]);
  const guard = useLeaveGuard(chosen && !busy);
  const goBack = useGoBack('/settings/backup');

  function finish(outcome: RestoreOutcome | null, title: string): void {
    if (!outcome) return;
    toast(title);
    onRestored(outcome);
    guard.release();
    goBack();
  }

  async function merge(): Promise<void> {
    if (unanswered) {
      setTriedMerge(true);
      return scroll.current?.scrollTo({ y: 0 });
    }
    const outcome = await job.run('Merging…', (store, onProgress) =>
      mergeBackup(
        store,
        backup,
        { deleted, keepLevels },
        { previewed: { snapshot, plan }, onProgress },
      ),
    );
    finish(outcome, 'Backup merged');
  }

  async function replace(): Promise<void> {
    setReplacing(false);
    const outcome = await job.run('Replacing your data…', (store, onProgress) =>
      replaceWithBackup(store, backup, { previewed: { snapshot }, onProgress }),
    );
    finish(outcome, 'Data replaced');
  }

  const problem =
    job.failure ??
    (triedMerge && unanswered && 'Before merging, choose what happens to the deleted records.');
  const footer = (
    <>
      {problem && <Notice tone="error" message={problem} />}
      {job.progress ? (
        <JobProgress {...job.progress} />
      ) : (
        !crowded && (
          <Explanation
            onLayout={({ nativeEvent }) => setCrowded(nativeEvent.layout.height > MAX_FOOTER_TEXT)}
          />
        )
      )}
      <Row>
        <Button
          grow
          variant="danger"
          label="Replace…"
          aria-label="Replace"
          disabled={busy}
          onPress={() => setReplacing(true)}
        />
        <Button grow label="Merge" disabled={busy || plan.refusal !== null} onPress={merge} />
      </Row>
    </>
  );

  // The choices and the balances that follow from them stay together, ahead of the counts.
  const levelsReached = countReached(plan.ledgers);
  const hasChoices = questions.length > 0 || levelsReached > 0;
  const counts = <CountsTable data={backup.data} conflicts={conflicts} />;
  const age = backup.schemaVersion === BACKUP_VERSION ? 'current' : 'older';
  return (
    <Screen title="Restore preview" onCancel={goBack} footer={footer} scrollRef={scroll}>
      <StatusCard
        icon="verified"
        title="Checksum matches"
        detail="The file is complete and unaltered."
        facts={[
          { label: 'Backup date', value: momentText(backup.createdAt, format) },
          { label: 'Schema version', value: `${backup.schemaVersion} (${age})` },
        ]}
      />
      {plan.refusal && <Notice tone="warning" message={plan.refusal} />}
      {backup.mended > 0 && (
        <Notice
          message={`Restoring gives back ${format.count(backup.mended, 'deduction')} whose wear is no longer in the file.`}
        />
      )}
      {questions.map((question) => (
        <DeletionQuestion
          key={question.key}
          question={question}
          merged={plan.merged}
          nameOf={nameOf}
          answer={answers[question.key]}
          onAnswer={(given) => answer(question.key, given)}
        />
      ))}
      {!hasChoices && counts}
      <KeepLevelsSwitch count={levelsReached} value={keepLevels} onChange={setKeepLevels} />
      {!plan.refusal && (
        <BalanceChanges changes={balancesAfter(plan, keepLevels)} aside="On merge" />
      )}
      {!plan.refusal && (
        <SettingChanges before={snapshot.data} after={plan.merged} aside="On merge" />
      )}
      {hasChoices && counts}
      <Conflicts preview={preview} />
      {crowded && <Explanation />}
      <ReplaceSheet
        open={replacing}
        preview={preview}
        onConfirm={replace}
        onClose={() => setReplacing(false)}
      />
      {guard.sheet}
    </Screen>
  );
}
