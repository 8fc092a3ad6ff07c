import { couldBeDate, isAmount } from '../cells/value';
import type { Ask } from '../questions';
import { columnsOf, highestFirst, named, shareOf, type Column } from './column';
import { nameRank } from './column-names';
import { findMoneyColumns, type MoneyColumns } from './money-columns';
import { columnLabel, type Block, type Role } from './table';
import { TEXT_FINDERS } from './text-columns';

/** Says what each column is for, from what it is called and what it holds. */
export function findRoles(block: Block, ask: Ask): Role[] {
  const roles = block.names.map((): Role => 'unused');
  let free = columnsOf(block);
  const assign = (role: Role, chosen: readonly (Column | undefined)[]): void => {
    for (const column of chosen) if (column) roles[column.index] = role;
    free = free.filter((column) => !chosen.includes(column));
  };

  assign('year', [named(free, 'year').find((column) => shareOf(column, isYear) >= 0.5)]);
  assign('date', [findDate(free, roles.includes('year'))]);
  if (!roles.includes('date')) {
    assign('month', [named(free, 'month')[0]]);
    assign('day', [named(free, 'day')[0]]);
  }
  const money = chooseMoney(findMoneyColumns(free), block, ask);
  assign('amount', money?.amounts ?? []);
  assign('moneyIn', [money?.moneyIn]);
  assign('quantity', [money?.quantity]);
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

function chooseMoney(ways: readonly MoneyColumns[], block: Block, ask: Ask): MoneyColumns | undefined {
  const labels = ways.map(({ amounts, quantity }) => {
    const sum = amounts.map((column) => columnLabel(block, column.index)).join(' + ');
    const label = quantity ? `${sum} × ${columnLabel(block, quantity.index)}` : sum;
    return amounts.length > 1 || quantity ? label : `${label}, such as ${amounts[0]?.values[0]}`;
  });
  if (labels.length < 2) return ways[0];
  const answer = ask({
    // Sheets with the same columns share one answer.
    id: `amount:${ways.flatMap((way) => way.amounts.map((column) => column.name || column.index)).join()}`,
    text: 'Which of these is what you paid?',
    options: labels.map((label, index) => ({ value: String(index), label })),
    guess: '0',
  });
  return ways[Number(answer)];
}
