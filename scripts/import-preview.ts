// Prints what the app's import reader makes of a file, with its own best guesses. See docs/importing.md.
import { readFile, stat } from 'node:fs/promises';
import { resolve } from 'node:path';

import { calendarDateOf } from '../src/core/dates';
import { flagDuplicates } from '../src/core/import/duplicates';
import { filledCells } from '../src/core/import/files/sheet';
import { isIncluded } from '../src/core/import/import-row';
import { FILE_TOO_LARGE, MAX_IMPORT_BYTES } from '../src/core/import/limits';
import { openImport } from '../src/core/import/open-import';

async function main(path: string | undefined): Promise<void> {
  if (path === undefined) throw new Error('Usage: npm run -s import-preview -- FILE');
  // npm runs scripts from the project's root, wherever it was called.
  const file = resolve(process.env.INIT_CWD ?? '.', path);
  const opened = (await stat(file)).size > MAX_IMPORT_BYTES ? FILE_TOO_LARGE : await openImport(await readFile(file));
  if (!opened.ok) throw new Error(opened.message);

  const { rows, questions, problem } = opened.value.read(calendarDateOf(new Date()));
  const preview = {
    rows: flagDuplicates(rows, [])
      .filter(isIncluded)
      .map((row) => ({
        date: row.date,
        amount_cents: row.amountCents,
        title: row.title,
        contractor: row.contractor,
        category: row.category,
        classification: row.standing,
        estimated: row.estimated,
        flag: row.flag ?? undefined,
      })),
    skipped: rows
      .filter((row) => row.leftOut !== null)
      .map(({ sheetName, line, leftOut }) => ({
        sheet: sheetName ?? undefined,
        row: line.number,
        text: filledCells(line).join(' | '),
        reason: leftOut,
      })),
    questions: questions.map(({ text, options, answer }) => ({
      question: text,
      options: options.map((option) => option.label),
      guess: options.find((option) => option.value === answer)?.label,
    })),
  };
  console.log(JSON.stringify(preview, null, 2));
  if (problem !== null) throw new Error(problem);
}

main(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
