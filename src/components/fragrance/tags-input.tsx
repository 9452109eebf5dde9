import { useState, type ReactElement, type Ref } from 'react';
import type { TextInputInstance } from 'react-native';

import { fields } from '@/domain/fields';
import { matchKey, startKey } from '@/domain/text/text';
import { listTags } from '@/store/fragrances/vocabulary';
import { useTrailingQuery } from '@/store/react/use-live-query';
import { Button } from '@/ui/controls/button';
import { Chip } from '@/ui/controls/chip';
import { ChipRow } from '@/ui/controls/chip-group';
import { Field } from '@/ui/fields/field';
import { Column } from '@/ui/layout/layout';

import { Suggestions } from './suggestions';

const MAX_SUGGESTIONS = 6;
const SEPARATOR = /[,;，、،]/;

interface Props {
  label: string;
  tags: string[];
  onChange: (tags: string[]) => void;
  /** A tag that is typed but not yet confirmed. Save it with the others. */
  text: string;
  onChangeText: (text: string) => void;
  error?: string;
  ref?: Ref<TextInputInstance>;
}

/** Return, Add or a comma confirms a tag. One that is in use already keeps its spelling. */
export function TagsInput({
  tags,
  onChange,
  text,
  onChangeText,
  error,
  ...field
}: Props): ReactElement {
  const known = useTrailingQuery(listTags);
  const [refusal, setRefusal] = useState<string>();
  const spellings = new Map(known?.map((tag) => [matchKey(tag), tag]));
  const chosen = new Set(tags.map(matchKey));
  const typedKey = startKey(text);
  const suggested = [...spellings]
    .filter(([key]) => !chosen.has(key) && key.includes(typedKey))
    .slice(0, MAX_SUGGESTIONS)
    .map(([, tag]) => tag);

  function confirm(words: string[], rest = ''): boolean {
    const added = words.map((word) => spellings.get(matchKey(word.trim())) ?? word);
    const result = fields.tags.safeParse([...tags, ...added]);
    setRefusal(result.error?.issues[0]?.message);
    if (!result.success) return false;
    onChange(result.data);
    onChangeText(rest);
    return true;
  }

  function type(typed: string): void {
    const words = typed.split(SEPARATOR);
    const rest = words.pop()!.trimStart();
    if (words.length === 0) setRefusal(undefined);
    else if (confirm(words, rest)) return;
    onChangeText(typed);
  }

  return (
    <Column>
      <Field
        {...field}
        value={text}
        error={error ?? refusal}
        placeholder="Add a tag"
        autoCapitalize="none"
        submitBehavior="submit"
        blurOnSubmit={false}
        onChangeText={type}
        onSubmitEditing={() => confirm([text])}
        trailing={
          text.trim() ? (
            <Button
              variant="text"
              label="Add"
              aria-label="Add tag"
              onPress={() => confirm([text])}
              style={FLUSH}
            />
          ) : null
        }
      />
      {tags.length > 0 && (
        <ChipRow>
          {tags.map((tag) => (
            <Chip
              key={tag}
              removable
              label={tag}
              onPress={() => onChange(tags.filter((other) => other !== tag))}
            />
          ))}
        </ChipRow>
      )}
      <Suggestions icon="add" words={suggested} onPick={(tag) => confirm([tag])} />
    </Column>
  );
}

// Overlaps the box's border, so that the box keeps its height.
const FLUSH = { marginVertical: -1 };
