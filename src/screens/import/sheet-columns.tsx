import { useState, type ReactNode } from 'react';

import { cellAt, filledCells, type Sheet } from '../../core/import/files/sheet';
import { columnLabel, formatColumnLetters, ROLE_LABELS, type Table } from '../../core/import/layout/table';
import { optionsOf, type Option } from '../../ui/fields/choice';
import { Select } from '../../ui/fields/select';
import type { Preview } from './use-preview';

const ROLES = optionsOf(ROLE_LABELS);
const NO_HEADER = 0;
const HEADER_CANDIDATES = 100;

export function SheetColumns({ sheets, preview }: { sheets: readonly Sheet[]; preview: Preview }): ReactNode {
  const { tables, corrections, correct } = preview;
  const [chosen, setChosen] = useState(tables.find(({ roles }) => roles.includes('amount')) ?? tables[0]);
  const sheetIndex = chosen?.sheetIndex ?? 0;
  const ofSheet = tables.filter((each) => each.sheetIndex === sheetIndex);
  const table = ofSheet.find(({ key }) => key === chosen?.key) ?? ofSheet[0];
  const roles = table?.roles ?? [];
  return (
    <>
      {tables.length > 1 && (
        <Select
          label="Part of the file"
          options={tables.map((each) => ({ value: each.key, label: formatTableLabel(each) }))}
          value={table?.key ?? null}
          onChange={(key) => setChosen(tables.find((each) => each.key === key))}
        />
      )}
      <Select
        label="Row with the column names"
        options={headerOptions(sheets[sheetIndex])}
        value={table?.header?.number ?? corrections.headers[sheetIndex] ?? NO_HEADER}
        onChange={(number) => correct({ headers: { [sheetIndex]: number === NO_HEADER ? null : number } })}
      />
      {table &&
        roles.map((role, index) => {
          const examples = formatExamples(table, index);
          return examples === '' ? null : (
            <Select
              key={index}
              label={table.names[index] ? `The “${table.names[index]}” column` : columnLabel(table, index)}
              hint={examples}
              options={ROLES}
              value={role}
              onChange={(value) =>
                correct({ roles: { [table.key]: roles.map((old, at) => (at === index ? value : old)) } })
              }
            />
          );
        })}
    </>
  );
}

function formatTableLabel({ sheetName, header, firstColumn }: Table): string {
  const start = `row ${header?.number ?? 1}, column ${formatColumnLetters(firstColumn)}`;
  return sheetName === null ? `From ${start}` : `${sheetName}, from ${start}`;
}

function headerOptions(sheet: Sheet | undefined): Option<number>[] {
  const rows = (sheet?.lines.slice(0, HEADER_CANDIDATES) ?? []).map((line) => ({
    value: line.number,
    label: `Row ${line.number}`,
    hint: filledCells(line).slice(0, 5).join(' · '),
  }));
  return [{ value: NO_HEADER, label: 'There is none' }, ...rows];
}

function formatExamples({ lines }: Table, columnIndex: number): string {
  const examples = new Set<string>();
  for (const line of lines) {
    const cell = cellAt(line, columnIndex);
    if (cell !== '') examples.add(cell.slice(0, 40));
    if (examples.size === 3) break;
  }
  return [...examples].join(' · ');
}
