import { useState, type ReactElement } from 'react';

import type { Status } from '@/domain/model';
import { TagsInput } from '@/features/fragrance/tags-input';
import { changeStatus, changeTags } from '@/store/commands/fragrances';
import { listTags } from '@/store/queries/vocabulary';
import { useFormat } from '@/store/settings-provider';
import { useCommands, type Attempt } from '@/store/use-commands';
import { useLiveQuery } from '@/store/use-live-query';
import { Button } from '@/ui/button';
import { ChipGroup } from '@/ui/chip-group';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { toast } from '@/ui/toast';

import { STATUS_OPTIONS } from '../fragrance-options';
import { TagChoices } from './tag-choices';

interface Props {
  ids: string[];
  /** Called once a change is saved and its sheet has left. */
  onDone: () => void;
}

export function BulkActions({ ids, onDone }: Props): ReactElement {
  const subject = useFormat().count(ids.length, 'fragrance');
  const [sheet, setSheet] = useState<'status' | 'tags' | 'saved' | null>(null);
  const none = ids.length === 0;
  const closing = {
    onClose: () => setSheet(null),
    onClosed: () => sheet === 'saved' && onDone(),
  };

  function finish({ ok }: Attempt<void>): void {
    if (!ok) return;
    setSheet('saved');
    toast(`${subject} changed`);
  }

  return (
    <>
      <Row>
        <Button
          grow
          variant="tonal"
          label="Change status"
          disabled={none}
          onPress={() => setSheet('status')}
        />
        <Button
          grow
          variant="tonal"
          label="Change tags"
          disabled={none}
          onPress={() => setSheet('tags')}
        />
      </Row>
      <Sheet open={sheet === 'status'} title={`Status of ${subject}`} {...closing}>
        <StatusForm ids={ids} onAttempt={finish} />
      </Sheet>
      <Sheet open={sheet === 'tags'} title={`Tags of ${subject}`} {...closing}>
        <TagsForm ids={ids} onAttempt={finish} />
      </Sheet>
    </>
  );
}

interface FormProps {
  ids: string[];
  onAttempt: (attempt: Attempt<void>) => void;
}

function StatusForm({ ids, onAttempt }: FormProps): ReactElement {
  const { run, failure } = useCommands();
  const [status, setStatus] = useState<Status>();
  return (
    <>
      <ChipGroup
        hideLabel
        label="Status"
        options={STATUS_OPTIONS}
        value={status}
        onChange={setStatus}
      />
      {failure && <Notice tone="error" message={failure.message} />}
      <Button
        label="Save"
        disabled={!status}
        onPress={() => status && run(changeStatus, ids, status).then(onAttempt)}
      />
    </>
  );
}

function TagsForm({ ids, onAttempt }: FormProps): ReactElement {
  const { run, failure } = useCommands();
  const present = useLiveQuery(listTags, ids);
  const [added, setAdded] = useState<string[]>([]);
  const [typed, setTyped] = useState('');
  const [remove, setRemove] = useState<string[]>([]);
  const add = typed.trim() ? [...added, typed] : added;
  return (
    <>
      <TagsInput
        label="Add tags"
        tags={added}
        onChange={setAdded}
        text={typed}
        onChangeText={setTyped}
      />
      <TagChoices label="Remove tags" tags={present ?? []} chosen={remove} onChange={setRemove} />
      {failure && <Notice tone="error" message={failure.message} />}
      <Button
        label="Save"
        disabled={add.length + remove.length === 0}
        onPress={() => run(changeTags, ids, { add, remove }).then(onAttempt)}
      />
    </>
  );
}
