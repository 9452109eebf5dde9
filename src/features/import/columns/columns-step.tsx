import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { guessLayout } from '@/domain/import/columns/guess-layout';
import type { ImportDraft } from '@/domain/import/rows/draft';
import { columnName, columnTexts } from '@/domain/import/table/table';
import {
  layoutGap,
  ROLE_LABELS,
  ROLES_OF_KIND,
  withExtras,
  withRole,
  type Role,
  type SheetKind,
} from '@/domain/import/vocabulary/roles';
import { optionsOf } from '@/lib/options';
import { Button } from '@/ui/controls/button';
import { ChipGroup } from '@/ui/controls/chip-group';
import { Notice } from '@/ui/messages/notice';
import { SectionHeading } from '@/ui/controls/section-heading';
import { Segmented } from '@/ui/controls/segmented';
import { SwitchRow } from '@/ui/controls/toggle-row';
import { Column } from '@/ui/layout/layout';
import { Screen } from '@/ui/screen/screen';
import { Sheet } from '@/ui/sheet/sheet';
import { Text } from '@/ui/text/text';

import type { OpenedFile } from '../opened-file';
import { FileCard, type FileMenu } from '../source/file-card';
import { ColumnRow, sampleLine, type ShownColumn } from './column-row';

interface RoleSheetProps {
  /** Null while closed. */
  column: ShownColumn | null;
  kind: SheetKind;
  onChoose: (column: number, role: Role | null) => void;
  onClose: () => void;
}

function RoleSheet({ column, kind, onChoose, onClose }: RoleSheetProps): ReactElement {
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

const KINDS = optionsOf({ fragrances: 'Collection', wears: 'Wear history' });
const SAMPLE_CELLS = 12;

interface Props {
  opened: OpenedFile;
  onReopen: (opened: OpenedFile) => void;
  onChange: (draft: ImportDraft) => void;
  onPreview: () => void;
  onBack: () => void;
}

function shownColumns({ table, layout }: ImportDraft): ShownColumn[] {
  return layout.roles
    .map((role, index) => {
      const samples = [...new Set(columnTexts(table.rows, index, SAMPLE_CELLS))];
      return { index, role, samples, name: columnName(table, index) };
    })
    .filter(({ samples }) => samples.length > 0);
}

export function ColumnsStep({
  opened,
  onReopen,
  onChange,
  onPreview,
  onBack,
}: Props): ReactElement {
  const { draft } = opened;
  const { table, layout } = draft;
  const [chosen, setChosen] = useState<ShownColumn | null>(null);
  const [menu, setMenu] = useState<FileMenu>(null);
  const columns = shownColumns(draft);
  const others = columns.filter(({ index }) => layout.extras[index]);
  const main = columns.filter(({ index }) => !layout.extras[index]);
  const kept = layout.kind === 'wears' ? 'the notes' : 'notes or tags';
  const gap = layoutGap(layout);
  // An answer about one column's cells need not hold for another's.
  const changeLayout = (changed: ImportDraft['layout']): void =>
    onChange({ ...draft, layout: changed, answers: {} });

  function renderColumns(
    title: string,
    aside: string,
    shown: ShownColumn[],
    control?: ReactNode,
  ): ReactElement | null {
    if (!shown.length) return null;
    return (
      <Column gap="xs">
        <SectionHeading title={title} aside={aside} />
        <View>
          {control}
          {shown.map((column) => (
            <ColumnRow key={column.index} column={column} onPress={() => setChosen(column)} />
          ))}
        </View>
      </Column>
    );
  }

  const footer = opened.source.encoding?.unsure ? (
    <>
      <Notice
        tone="warning"
        message="This file doesn’t say how its letters are encoded, and some look wrong."
      />
      <Button label="Choose the encoding" onPress={() => setMenu('encoding')} />
    </>
  ) : (
    <>
      {gap ? <Notice tone="warning" message={gap} /> : null}
      <Button label="Preview" disabled={gap !== null} onPress={onPreview} />
    </>
  );

  return (
    <Screen title="Check the columns" back={{ label: 'Import', onPress: onBack }} footer={footer}>
      <FileCard opened={opened} onChange={onReopen} menu={menu} onMenu={setMenu} />
      <Segmented
        label="The rows are"
        options={KINDS}
        value={layout.kind}
        onChange={(kind) => kind !== layout.kind && changeLayout(guessLayout(table, kind))}
      />
      {renderColumns(
        'Your columns',
        'Imported as',
        main.filter(({ role }) => role),
      )}
      {renderColumns(
        'Other columns',
        'Imported as',
        others,
        <SwitchRow
          label={`Keep them in ${kept}`}
          value={others.some(({ role }) => role === 'notes' || role === 'tags')}
          onChange={(keep) => changeLayout(withExtras(layout, keep))}
        />,
      )}
      {renderColumns(
        'Left out',
        `Any can go in ${kept}`,
        main.filter(({ role }) => !role),
      )}
      <RoleSheet
        column={chosen}
        kind={layout.kind}
        onChoose={(column, role) => changeLayout(withRole(layout, column, role))}
        onClose={() => setChosen(null)}
      />
    </Screen>
  );
}
