// Runs every suite, even after one fails, and ends with their combined count.
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { configuredDatabaseUrl } from '../dev/stack/database';
import { runCommand } from '../scripts/shell/command';
import { fromRoot } from '../scripts/shell/paths';
import { findChromium, findJava, findMaven, packageProgram, runProgram } from '../scripts/shell/programs';
import { createTestDatabase } from './support/stack';

interface Suite {
  name: string;
  /** The file or folder in which the runner leaves its counts. */
  report: string;
  run(report: string): Promise<boolean>;
  count(report: string): { total: number; passed: number };
}

const readJson = (file: string) => JSON.parse(readFileSync(file, 'utf8'));
const sum = (numbers: number[]) => numbers.reduce((total, number) => total + number, 0);

const SUITES: Suite[] = [
  {
    name: 'Kotest',
    report: fromRoot('server/target/surefire-reports'),
    run: () =>
      runProgram(findMaven(), ['-q', '-B', '-f', 'server', 'package'], {
        env: { ...process.env, DATABASE_URL: configuredDatabaseUrl() },
      }),
    count(folder) {
      const files = readdirSync(folder).filter((name) => /^TEST-.*\.xml$/.test(name));
      const cases = files.flatMap((name) => readFileSync(path.join(folder, name), 'utf8').split('<testcase ').slice(1));
      return { total: cases.length, passed: cases.filter((xml) => !/<(failure|error|skipped)\b/.test(xml)).length };
    },
  },
  {
    name: 'Jest',
    report: fromRoot('test-results/jest.json'),
    run: (report) => runProgram(packageProgram('jest'), ['--json', '--outputFile', report]),
    count(report) {
      const { numTotalTests, numRuntimeErrorTestSuites, numPassedTests } = readJson(report);
      return { total: numTotalTests + numRuntimeErrorTestSuites, passed: numPassedTests };
    },
  },
  {
    name: 'Playwright',
    report: fromRoot('test-results/playwright.json'),
    run: (report) =>
      runProgram(packageProgram('playwright'), ['test', '--reporter', 'list,json'], {
        env: { ...process.env, PLAYWRIGHT_JSON_OUTPUT_FILE: report },
      }),
    count(report) {
      const { expected, unexpected, flaky, skipped } = readJson(report).stats;
      return { total: sum([expected, unexpected, flaky, skipped]), passed: expected };
    },
  },
];

/** A skipped test counts as failed, and so does a runner that fails without naming a test. */
async function runSuite({ name, report, run, count }: Suite) {
  console.log(`\n${name}\n`);
  rmSync(report, { recursive: true, force: true });
  const succeeded = await run(report);
  const { total, passed } = existsSync(report) ? count(report) : { total: 0, passed: 0 };
  return { name, passed, failed: Math.max(total - passed, succeeded && total > 0 ? 0 : 1) };
}

runCommand(async () => {
  // Whatever is missing is said now, and not after minutes of other tests.
  for (const find of [findJava, findMaven, findChromium]) find();
  await (await createTestDatabase()).drop();

  mkdirSync(fromRoot('test-results'), { recursive: true });
  const results: { name: string; passed: number; failed: number }[] = [];
  for (const suite of SUITES) results.push(await runSuite(suite));

  console.table(Object.fromEntries(results.map(({ name, ...counts }) => [name, counts])));
  const failed = sum(results.map((result) => result.failed));
  console.log(`${sum(results.map((result) => result.passed))} passed, ${failed} failed`);
  process.exitCode = failed === 0 ? 0 : 1;
});
