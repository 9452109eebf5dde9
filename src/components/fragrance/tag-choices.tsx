import { useState, type ReactElement } from 'react';

import { matchKey, startKey } from '@/domain/text/text';
import { useFormat } from '@/store/react/settings-provider';
import { MultiChipGroup } from '@/ui/controls/chip-group';
import { SearchBar } from '@/ui/fields/search-bar';
import { Column } from '@/ui/layout/layout';
import { Text } from '@/ui/text/text';

const MAX_SHOWN = 16;

interface Props {
  label: string;
  tags: readonly string[];
  chosen: readonly string[];
  onChange: (chosen: string[]) => void;
}

/** A long list of tags is cut short and gets a search. Chosen tags always stay in view. */
export function TagChoices({ label, tags, chosen, onChange }: Props): ReactElement | null {
  const format = useFormat();
  const [search, setSearch] = useState('');
  const wanted = startKey(search);
  const found = wanted ? tags.filter((tag) => matchKey(tag).includes(wanted)) : tags;
  const shown = [...new Set([...found.slice(0, MAX_SHOWN), ...chosen])];
  if (tags.length === 0 && shown.length === 0) return null;
  return (
    <Column>
      <MultiChipGroup
        label={label}
        aside={
          found.length > MAX_SHOWN ? `${MAX_SHOWN} of ${format.number(found.length)}` : undefined
        }
        options={shown.map((tag) => ({ value: tag, label: tag }))}
        values={chosen}
        onChange={onChange}
      />
      {wanted !== '' && found.length === 0 && <Text preset="meta">No tag has those letters.</Text>}
      {tags.length > MAX_SHOWN && (
        <SearchBar
          aria-label="Find a tag"
          placeholder="Find a tag"
          value={search}
          onChangeText={setSearch}
        />
      )}
    </Column>
  );
}
