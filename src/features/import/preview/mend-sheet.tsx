import { useState, type ReactElement } from 'react';

import type { Row as SheetRow } from '@/domain/import/row';
import type { ImportDraft } from '@/domain/import/rows/draft';
import { columnName } from '@/domain/import/table/table';
import { ROLE_LABELS, ROLES_OF_KIND, type Role } from '@/domain/import/vocabulary/roles';
import { Button } from '@/ui/controls/button';
import { Notice } from '@/ui/messages/notice';
import { Field } from '@/ui/fields/field';
import { Row } from '@/ui/layout/layout';
import { Sheet } from '@/ui/sheet/sheet';

const LONG_CELL = 40;

interface Cell {
  /** Its place in the mended row. */
  at: number;
  label: string;
}

/** The sheet's columns that are in use, and the fields that it has no column for. */
function cellsOf({ table, layout }: ImportDraft, row: SheetRow): Record<'own' | 'more', Cell[]> {
  const { roles, kind, ownExport } = layout;
  const editable: (Role | null)[] = [...ROLES_OF_KIND[kind], 'color', 'goneOn'];
  const own = roles.flatMap((role, at) =>
    row.overflows || editable.includes(role) ? [{ at, label: columnName(table, at) }] : [],
  );
  const more = ROLES_OF_KIND[kind].flatMap((role, nth) =>
    ownExport || roles.includes(role) ? [] : [{ at: roles.length + nth, label: ROLE_LABELS[role] }],
  );
  const house = more[0]?.label === ROLE_LABELS.house ? more.splice(0, 1) : [];
  return { own: [...house, ...own], more };
}

interface Props {
  draft: ImportDraft;
  /** Null while closed. */
  row: SheetRow | null;
  /** A line of a list can name several fragrances, and a row can have a quantity. */
  records: number;
  messages: readonly string[];
  /** The house that was read out of the row's name, if any. */
  house: string | undefined;
  /** With null to leave the row out. */
  onMend: (row: number, cells: string[] | null) => void;
  /** For a row that is here already. */
  onAddAnyway?: (row: number, cells: string[] | undefined) => void;
  onClose: () => void;
}

/** The row's cells as typed. They are read again like any other row. */
export function MendSheet(props: Props): ReactElement {
  const { draft, row, records, messages, house, onMend, onAddAnyway, onClose } = props;
  // Kept by row, so that a sheet closed by a slip of the thumb loses nothing.
  const [typed, setTyped] = useState<Record<number, string[]>>({});
  const [unfolded, setUnfolded] = useState<number>();
  const number = row?.number ?? 0;
  const cells = typed[number] ?? row?.cells ?? [];
  const { own, more } = row ? cellsOf(draft, row) : { own: [], more: [] };
  const showsMore = unfolded === number || more.some(({ at }) => cells[at]);
  const all = records > 1 ? ` all ${records}` : '';
  const houseAt = draft.layout.roles.indexOf('house');

  function closeAnd(act: () => void): () => void {
    return () => {
      onClose();
      act();
    };
  }

  function fieldOf({ at, label }: Cell, nth: number): ReactElement {
    const original = row?.cells[at] ?? '';
    return (
      <Field
        key={at}
        label={label}
        multiline={original.length > LONG_CELL || original.includes('\n')}
        autoCorrect={false}
        placeholder={(houseAt < 0 ? nth === 0 : at === houseAt) ? house : undefined}
        value={cells[at] ?? ''}
        onChangeText={(text) =>
          setTyped({ ...typed, [number]: Object.assign([...cells], { [at]: text }) })
        }
      />
    );
  }

  const footer = (
    <Row>
      {onAddAnyway ? (
        <Button
          grow
          variant="tonal"
          label={`Add${all} anyway`}
          onPress={closeAnd(() => onAddAnyway(number, typed[number]))}
        />
      ) : (
        <Button
          grow
          variant="tonal"
          label={`Leave${all} out`}
          onPress={closeAnd(() => onMend(number, null))}
        />
      )}
      <Button grow label="Save" onPress={closeAnd(() => onMend(number, cells))} />
    </Row>
  );

  return (
    <Sheet open={row !== null} title={`Row ${number}`} onClose={onClose} footer={footer}>
      {messages.length > 0 && <Notice message={messages.join('\n')} />}
      {[...own, ...(showsMore ? more : [])].map(fieldOf)}
      {!showsMore && more.length > 0 && (
        <Button variant="text" label="More fields" onPress={() => setUnfolded(number)} />
      )}
    </Sheet>
  );
}
