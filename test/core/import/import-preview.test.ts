import { spawnSync } from 'node:child_process';

const runPreview = (path) => spawnSync('npm', ['run', '-s', 'import-preview', '--', path], { encoding: 'utf8' });

test('prints the rows, the skipped rows and the questions as JSON', () => {
  const { rows, skipped, questions } = JSON.parse(runPreview('test/fixtures/import/own-list.csv').stdout);
  expect(rows[2]).toMatchObject({
    date: '2011-03-09',
    amount_cents: 1890050,
    title: 'Kitchen – cabinets, counters',
    contractor: 'Peña & Sons',
  });
  expect(skipped).toMatchObject([{ row: 11, reason: expect.stringContaining('total') }]);
  expect(questions).toMatchObject([{ guess: 'The month: Mar 9' }]);
});

test('exits with status 1 and the reason for a refused file', () => {
  const result = runPreview('test/fixtures/import/workbooks/value-in-last-cell.xlsx');
  expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining('too large') });
});
