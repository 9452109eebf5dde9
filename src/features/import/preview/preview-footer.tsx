import type { ReactElement } from 'react';

import { JobProgress, type Meter } from '@/components/jobs/job-progress';
import type { LongJob } from '@/components/jobs/use-long-job';
import type { Formatter } from '@/domain/formatter';
import type { Tally } from '@/domain/import/plan/plan';
import { useFormat } from '@/store/react/settings-provider';
import { Button } from '@/ui/controls/button';
import { Notice } from '@/ui/messages/notice';

import { additions } from '../words';

function actionOf(tally: Tally | undefined, format: Formatter): string {
  const added = tally && additions(tally, format);
  if (!tally?.changed) return added ? `Import ${added}` : 'Import';
  if (!added) return `Change ${format.count(tally.changed, 'fragrance')}`;
  return `Import ${added}, change ${format.number(tally.changed)}`;
}

interface Props {
  /** Undefined until the rows have been read once. */
  tally: Tally | undefined;
  /** Null unless the rows are being read. */
  reading: Meter | null;
  importing: LongJob['progress'];
  failure: string | undefined;
  /** Import was pressed with questions open. */
  insisting: boolean;
  onlyChoices: boolean;
  onImport: () => void;
}

export function PreviewFooter(props: Props): ReactElement {
  const { tally, reading, importing, failure, insisting, onlyChoices, onImport } = props;
  const format = useFormat();

  const open = insisting && tally?.unanswered;
  const problem = failure ?? (open && `Answer ${format.count(open, 'question')} above first.`);
  const busy = importing !== null || reading !== null;
  return (
    <>
      {problem ? <Notice tone="error" message={problem} /> : null}
      {importing && <JobProgress {...importing} />}
      {!tally && reading !== null && <JobProgress label="Reading the rows…" meter={reading} />}
      <Button
        label={onlyChoices ? 'Remember my choices' : actionOf(tally, format)}
        busy={busy}
        disabled={busy || !tally || (tally.changes + tally.unanswered === 0 && !onlyChoices)}
        onPress={onImport}
      />
    </>
  );
}
