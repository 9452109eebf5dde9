import { useState, type ReactElement } from 'react';

import { STATUS_OPTIONS } from '@/components/fragrance/fragrance-words';
import { TagsInput } from '@/components/fragrance/tags-input';
import { useSubmit, type Ending } from '@/components/use-submit';
import type { Status } from '@/domain/model';
import { changeStatus, changeTags } from '@/store/fragrances/commands';
import { listTags } from '@/store/fragrances/vocabulary';
import { useFormat } from '@/store/react/settings-provider';
import { useLiveQuery } from '@/store/react/use-live-query';
import { Button } from '@/ui/controls/button';
import { ChipGroup } from '@/ui/controls/chip-group';
import { Notice } from '@/ui/messages/notice';
import { SwitchRow } from '@/ui/controls/toggle-row';
import { Row } from '@/ui/layout/layout';
import { Sheet } from '@/ui/sheet/sheet';
import { TagChoices } from '@/components/fragrance/tag-choices';

interface Props {
  ids: string[];
  onDone: () => void;
}

export function BulkActions({ ids, onDone }: Props): ReactElement {
  const subject = useFormat().count(ids.length, 'fragrance');
  const [sheet, setSheet] = useState<'status' | 'tags' | null>(null);
  const none = ids.length === 0;
  const close = (): void => setSheet(null);
  const form = { ids, ending: { close: onDone, done: `${subject} changed` } };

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
      <Sheet open={sheet === 'status'} title={`Status of ${subject}`} onClose={close}>
        <StatusForm {...form} />
      </Sheet>
      <Sheet open={sheet === 'tags'} title={`Tags of ${subject}`} onClose={close}>
        <TagsForm {...form} />
      </Sheet>
    </>
  );
}

interface FormProps {
  ids: string[];
  ending: Ending;
}

function StatusForm({ ids, ending }: FormProps): ReactElement {
  const { submit, failure } = useSubmit(ending);
  const [status, setStatus] = useState<Status>();
  const [settle, setSettle] = useState(false);
  return (
    <>
      <ChipGroup
        hideLabel
        label="Status"
        options={STATUS_OPTIONS}
        value={status}
        onChange={setStatus}
      />
      {status === 'finished' && (
        <SwitchRow
          label={ids.length === 1 ? 'Set the balance to zero' : 'Set their balances to zero'}
          value={settle}
          onChange={setSettle}
        />
      )}
      {failure && <Notice tone="error" message={failure.message} />}
      <Button
        label="Save"
        disabled={!status}
        onPress={() => status && submit(changeStatus, ids, status, settle)}
      />
    </>
  );
}

function TagsForm({ ids, ending }: FormProps): ReactElement {
  const { submit, failure } = useSubmit(ending);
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
        onPress={() => submit(changeTags, ids, { add, remove })}
      />
    </>
  );
}
