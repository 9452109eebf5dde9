import { useState, type ReactElement } from 'react';

import { STATUS_OPTIONS } from '@/components/fragrance/fragrance-options';
import { TagsInput } from '@/components/fragrance/tags-input';
import type { Status } from '@/domain/model';
import { changeStatus, changeTags } from '@/store/fragrances/commands';
import { listTags } from '@/store/fragrances/vocabulary';
import { useFormat } from '@/store/react/settings-provider';
import { useCommands, type Attempt } from '@/store/react/use-commands';
import { useLiveQuery } from '@/store/react/use-live-query';
import { Button } from '@/ui/controls/button';
import { ChipGroup } from '@/ui/controls/chip-group';
import { Notice } from '@/ui/controls/notice';
import { toast } from '@/ui/controls/toast';
import { Row } from '@/ui/layout/layout';
import { Sheet } from '@/ui/sheet/sheet';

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
