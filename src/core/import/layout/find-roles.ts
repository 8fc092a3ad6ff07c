import { SHORT_YEAR } from '../cells/date';
import { couldBeDate, isAmount } from '../cells/value';
import type { Ask } from '../questions';
import { columnsOf, highestFirst, named, shareOf, type Column } from './column';
import { nameRank } from './column-names';
import { findMoneyColumns, type MoneyColumns } from './money-columns';
import { isOwnExport, OWN_EXPORT_ROLES } from './own-export';
import { columnLabel, type Block, type Role } from './table';
import { TEXT_FINDERS } from './text-columns';

/** Says what each column is for, from what it is called and what it holds. */
export function findRoles(block: Block, ask: Ask): Role[] {
  if (isOwnExport(block)) return block.names.map((name) => OWN_EXPORT_ROLES[name] ?? 'notes');
  const roles = block.names.map((): Role => 'unused');
  let free = columnsOf(block);
  const assign = (role: Role, chosen: readonly (Column | undefined)[]): void => {
    for (const column of chosen) if (column) roles[column.index] = role;
    free = free.filter((column) => !chosen.includes(column));
  };

  assign('year', [
    named(free, 'year').find((column) => shareOf(column, (value) => isYear(value) || SHORT_YEAR.test(value)) >= 0.5),
  ]);
  assign('date', [findDate(free, roles.includes('year'))]);
  if (!roles.includes('date')) {
    assign('month', [named(free, 'month')[0]]);
    assign('day', [named(free, 'day')[0]]);
  }
  const money = chooseMoneyColumns(findMoneyColumns(free), block, ask);
  assign('amount', money?.amounts ?? []);
  assign('moneyIn', [money?.moneyIn]);
  assign('quantity', [money?.quantity]);
  assign('surcharge', money?.surcharges ?? []);
  for (const [role, find] of TEXT_FINDERS) assign(role, find(free, roles));
  return roles;
}

function findDate(columns: readonly Column[], hasYear: boolean): Column | undefined {
  const [byName] = named(columns, 'date').filter((column) => {
    const test = nameRank(column.name, 'cost') > 0 ? isSurelyDate : couldBeDate;
    return shareOf(column, test) >= 0.3;
  });
  const unnamed = columns.filter((column) => nameRank(column.name, 'cost') + nameRank(column.name, 'notMoney') === 0);
  const candidates = [...unnamed, ...named(columns, 'year')];
  const [byContents] = highestFirst(candidates, (column) => {
    const sure = shareOf(column, (value) => isSurelyDate(value) && (!hasYear || /\d/.test(value)));
    const years = hasYear ? 0 : shareOf(column, isYear);
    return sure + years >= 0.5 ? (sure * 2 + years) * column.values.length : 0;
  });
  return byName ?? byContents;
}

function isYear(value: string): boolean {
  return /^(?:19|20)\d\d(?:\.0+)?$/.test(value);
}

function isSurelyDate(value: string): boolean {
  return (/^\d{8}$/.test(value) || !isAmount(value)) && couldBeDate(value);
}

function chooseMoneyColumns(options: readonly MoneyColumns[], block: Block, ask: Ask): MoneyColumns | undefined {
  if (options.length < 2) return options[0];
  const answer = ask({
    // Sheets with the same columns share one answer.
    id: `amount:${options.flatMap(({ amounts }) => amounts.map((column) => column.name || column.index)).join()}`,
    text: 'Which of these is what you paid?',
    options: options.map((option, index) => ({ value: String(index), label: formatMoneyColumns(option, block) })),
    guess: '0',
  });
  return options[Number(answer)];
}

function formatMoneyColumns({ amounts, quantity, moneyIn }: MoneyColumns, block: Block): string {
  const sum = amounts.map((column) => columnLabel(block, column.index)).join(' + ');
  if (quantity) return `${sum} × ${columnLabel(block, quantity.index)}`;
  const label = amounts.length > 1 ? sum : `${sum}, such as ${amounts[0]?.values[0]}`;
  return moneyIn ? `${label}. ${columnLabel(block, moneyIn.index)} is money back` : label;
}
