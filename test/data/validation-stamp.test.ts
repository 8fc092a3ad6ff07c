import { ROW_SCHEMA_HASH } from '../../src/core/records/schema-hash';
import { rowSchemas } from '../../src/core/records/tables';
import type { Device } from '../support/running-device';
import { editRoof, getTitles, launchDevice, setUpAccount } from './fixtures';
import { GET_ROWS, interceptRequests, rewriteReply } from './network-faults';

const CURRENT_STAMP = `,"schemaHash":"${ROW_SCHEMA_HASH}"`;

afterEach(() => jest.restoreAllMocks());

/** Launches a copy of `device` with `rewriteText` applied to each entry of its records journal. */
function launchRewrittenCopy(device: Device, rewriteText: (text: string) => string) {
  const disk = device.services.disk.copy();
  const journalName = `${device.account.userId}/records`;
  const entries = disk.journals.get(journalName)!.map((entry) => ({ ...entry, text: rewriteText(entry.text) }));
  disk.journals.set(journalName, entries);
  return launchDevice(disk);
}

test.each(['phone', 'laptop'] as const)('the %s does not validate a synced row again at launch', async (deviceName) => {
  const device = (await setUpAccount())[deviceName];
  const safeParse = jest.spyOn(rowSchemas.expenses, 'safeParse');
  await device.restart();
  expect(getTitles(device)).toEqual(['New roof']);
  expect(safeParse).not.toHaveBeenCalled();
});

test('an invalid row from the server is still unreadable after a restart', async () => {
  const { phone, laptop } = await setUpAccount();
  await editRoof(laptop, { title: 'Solar roof' });
  await laptop.sync();
  interceptRequests(
    phone,
    GET_ROWS,
    rewriteReply(({ rows }) => Object.assign(rows.expenses[0], { amountCents: '12' })),
  );
  await phone.sync();
  await phone.restart();
  expect(phone.home()).toMatchObject({ expenses: [], unreadableCount: 1 });
});

describe.each([
  ['without a stamp', ''],
  ['with the stamp of other schemas', ',"schemaHash":"00000000"'],
])('a stored row %s', (_description, storedStamp) => {
  const replaceStamp = (text: string) => text.replaceAll(CURRENT_STAMP, storedStamp);

  test('is shown if it is valid', async () => {
    const { laptop } = await setUpAccount();
    const device = await launchRewrittenCopy(laptop, replaceStamp);
    expect(getTitles(device)).toEqual(['New roof']);
  });

  test('is unreadable if it is invalid', async () => {
    const { laptop } = await setUpAccount();
    const device = await launchRewrittenCopy(laptop, (text) => replaceStamp(text).replaceAll('"roofing"', '"moat"'));
    expect(device.home()).toMatchObject({ expenses: [], unreadableCount: 1 });
  });

  test('is validated at the first launch only', async () => {
    const { laptop } = await setUpAccount();
    const safeParse = jest.spyOn(rowSchemas.expenses, 'safeParse');
    const device = await launchRewrittenCopy(laptop, replaceStamp);
    await device.restart();
    expect(safeParse).toHaveBeenCalledTimes(1);
  });

  test('is stored once after it is stamped', async () => {
    const { laptop } = await setUpAccount();
    const device = await launchRewrittenCopy(laptop, replaceStamp);
    await device.sync();
    expect(device.services.disk.text().match(/New roof/g)).toHaveLength(1);
  });
});
