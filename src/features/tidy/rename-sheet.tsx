import { useState, type ReactElement } from 'react';

import { Suggestions } from '@/components/fragrance/suggestions';
import { ShortList } from '@/components/jobs/short-list';
import { useSubmit } from '@/components/use-submit';
import type { Formatter } from '@/domain/formatter';
import { COLOR_LABELS } from '@/domain/labels';
import { startKey } from '@/domain/text/text';
import { useFormat } from '@/store/react/settings-provider';
import { useLiveQuery } from '@/store/react/use-live-query';
import {
  previewRename,
  renameLabel,
  type LabelKind,
  type RenamePreview,
} from '@/store/tidy/rename';
import { Button } from '@/ui/controls/button';
import { DiscardSheet } from '@/ui/dialogs/discard-sheet';
import { Field } from '@/ui/fields/field';
import { Column } from '@/ui/layout/layout';
import { Sheet } from '@/ui/sheet/sheet';
import { Span, Text } from '@/ui/text/text';

const MOST_SUGGESTED = 5;

function joinedWords(scent: RenamePreview['joining'][number], format: Formatter): string {
  const { rating, lostRating, color } = scent;
  const instead = lostRating === null ? '' : ` in place of ${format.number(lostRating)}`;
  const rated = rating !== null && `rated ${format.number(rating)}${instead}`;
  return [' becomes one scent', rated, color && COLOR_LABELS[color]].filter(Boolean).join(', ');
}

function Preview({ kind, preview }: { kind: LabelKind; preview: RenamePreview }): ReactElement {
  const format = useFormat();
  const { to, count, residents, joining } = preview;
  const subject = format.count(count, 'fragrance');
  let words = `${subject} will have the ${kind} “${to}”.`;
  if (residents > 0) words = `${subject} will join the ${format.number(residents)} under “${to}”.`;
  if (count === 0) words = `Type a new name, or that of another ${kind} to merge the two.`;
  return (
    <Column gap="sm">
      <Text tone={count === 0 ? 'secondary' : 'ink'} aria-live="polite">
        {words}
      </Text>
      <ShortList
        items={joining}
        renderItem={(scent) => (
          <Text key={scent.id} preset="callout" tone="secondary">
            <Span tone="ink" strong>
              {scent.name}
            </Span>
            {joinedWords(scent, format)}
          </Text>
        )}
      />
    </Column>
  );
}

interface Props {
  kind: LabelKind;
  from: string;
  /** Every house, or every tag. */
  labels: string[];
  onClose: () => void;
}

export function RenameSheet({ kind, from, labels, onClose }: Props): ReactElement {
  const { submit, busy, failure } = useSubmit({ close: onClose });
  const [to, setTo] = useState(from);
  const [asking, setAsking] = useState(false);
  const answer = useLiveQuery(previewRename, { kind, from, to });
  const preview = typeof answer === 'object' ? answer : undefined;
  const changed = to.trim() !== '' && to.trim() !== from;
  const key = startKey(to);
  const others = labels.filter((label) => label !== from && label !== to.trim());
  const suggested = others.filter((label) => startKey(label).includes(key));
  const refusal = typeof answer === 'string' && changed && !busy ? answer : undefined;

  return (
    <>
      <Sheet
        open={!asking}
        title={`Rename “${from}”`}
        onClose={() => (changed ? setAsking(true) : onClose())}
        footer={
          <Button
            label={preview?.residents ? 'Merge' : 'Rename'}
            busy={busy}
            disabled={!preview?.count}
            onPress={() => void submit(renameLabel, { kind, from, to })}
          />
        }
      >
        <Field
          label={kind === 'house' ? 'House' : 'Tag'}
          autoFocus
          autoCorrect={false}
          autoCapitalize={kind === 'house' ? 'words' : 'none'}
          selectTextOnFocus={!changed}
          value={to}
          onChangeText={setTo}
          error={failure?.message ?? refusal}
        />
        <Suggestions words={suggested.slice(0, MOST_SUGGESTED)} onPick={setTo} />
        {preview && <Preview kind={kind} preview={preview} />}
      </Sheet>
      <DiscardSheet open={asking} onDiscard={onClose} onKeep={() => setAsking(false)} />
    </>
  );
}
