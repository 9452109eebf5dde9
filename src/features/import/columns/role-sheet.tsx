import type { ReactElement } from 'react';

import {
  ROLE_LABELS,
  ROLES_OF_KIND,
  type Role,
  type SheetKind,
} from '@/domain/import/vocabulary/roles';
import { ChipGroup } from '@/ui/controls/chip-group';
import { Sheet } from '@/ui/sheet/sheet';
import { Text } from '@/ui/text/text';

import { sampleLine, type ShownColumn } from './column-row';

interface Props {
  /** Null while closed. */
  column: ShownColumn | null;
  kind: SheetKind;
  onChoose: (column: number, role: Role | null) => void;
  onClose: () => void;
}

export function RoleSheet({ column, kind, onChoose, onClose }: Props): ReactElement {
  const options = [
    ...ROLES_OF_KIND[kind].map((role) => ({ value: role, label: ROLE_LABELS[role] })),
    { value: null, label: 'Leave out' },
  ];
  return (
    <Sheet open={column !== null} title={column?.name ?? ''} onClose={onClose}>
      {column && (
        <>
          <Text preset="callout" tone="secondary">
            {sampleLine(column, 120)}
          </Text>
          <ChipGroup<Role | null>
            label="Import as"
            columns={2}
            options={options}
            value={column.role}
            onChange={(role) => {
              onClose();
              if (role !== column.role) onChoose(column.index, role);
            }}
          />
        </>
      )}
    </Sheet>
  );
}
