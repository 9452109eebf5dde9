import { useState, type ReactElement } from 'react';

import type { Problem } from '@/domain/import/problems';
import type { Row as SheetRow } from '@/domain/import/row';
import type { ImportDraft } from '@/domain/import/rows/draft';
import { columnName } from '@/domain/import/table/table';
import { ROLES_OF_KIND } from '@/domain/import/vocabulary/roles';
import { Button } from '@/ui/controls/button';
import { Notice } from '@/ui/controls/notice';
import { Field } from '@/ui/fields/field';
import { Row } from '@/ui/layout/layout';
import { Sheet } from '@/ui/sheet/sheet';

const LONG_CELL = 40;

interface Props {
  draft: ImportDraft;
  /** Null while closed. */
  row: SheetRow | null;
  problems: readonly Problem[];
  /** With null to leave the row out. */
  onMend: (row: number, cells: string[] | null) => void;
  onClose: () => void;
}

/** The row's cells as typed. They are read again like any other row. */
export function MendSheet({ draft, row, problems, onMend, onClose }: Props): ReactElement {
  const { table, layout } = draft;
  // Kept by row, so that a sheet closed by a slip of the thumb loses nothing.
  const [typed, setTyped] = useState<Record<number, string[]>>({});
  const number = row?.number ?? 0;
  const cells = typed[number] ?? row?.cells ?? [];

  function mend(mended: string[] | null): void {
    onClose();
    onMend(number, mended);
  }

  function isShown(column: number): boolean {
    const role = layout.roles[column];
    return !!row?.overflows || (!!role && ROLES_OF_KIND[layout.kind].includes(role));
  }

  const footer = (
    <Row>
      <Button grow variant="tonal" label="Leave out" onPress={() => mend(null)} />
      <Button grow label="Save" onPress={() => mend(cells)} />
    </Row>
  );

  return (
    <Sheet open={row !== null} title={`Row ${number}`} onClose={onClose} footer={footer}>
      {problems.length > 0 && (
        <Notice message={problems.map(({ message }) => message).join('\n')} />
      )}
      {row?.cells.map(
        (original, column) =>
          isShown(column) && (
            <Field
              key={column}
              label={columnName(table, column)}
              multiline={original.length > LONG_CELL || original.includes('\n')}
              autoCorrect={false}
              value={cells[column]}
              onChangeText={(text) =>
                setTyped({
                  ...typed,
                  [number]: cells.map((cell, index) => (index === column ? text : cell)),
                })
              }
            />
          ),
      )}
    </Sheet>
  );
}
