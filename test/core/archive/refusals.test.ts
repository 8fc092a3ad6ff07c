import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';

import { openArchive } from '../../../src/core/archive/open-archive';
import type { ByteSource } from '../../../src/core/archive/zip-directory';
import { aDocumentedHome, buildArchive, restoreOnDevice } from '../../support/archives';
import { offlineDevice } from '../../support/offline-device';
import { fileFields } from '../../support/records';
import { valueOf, type Device } from '../../support/running-device';
import { pickedFile } from '../../support/stand-in-pickers';
import { zipWithEncryptionFlag } from './zip-variants';

const CLOSING_STATEMENT = 'Maple Street/Documents/001 Closing statement - HUD-1.pdf';

let original: Awaited<ReturnType<typeof aDocumentedHome>>;
let archive: Uint8Array;
let device: Device;

beforeAll(async () => {
  original = await aDocumentedHome();
  archive = await buildArchive([original.home], original.files);
});
beforeEach(async () => void (device = await offlineDevice({ settings: null })));
afterEach(() => device.close());

async function expectNothingChanged() {
  expect([device.records().properties.size, device.records().settings, device.status().pendingChangeCount]).toEqual([
    0,
    null,
    0,
  ]);
  for (const row of original.home.documents) expect((await device.account.files.read(row)).ok).toBe(false);
}

function withEntries(change: (entries: Unzipped) => unknown) {
  const entries = unzipSync(archive);
  change(entries);
  return zipSync(entries);
}

function withRecords(change: (json: any) => unknown) {
  return withEntries((entries) => {
    const json = JSON.parse(strFromU8(entries['records.json']!));
    change(json);
    entries['records.json'] = strToU8(JSON.stringify(json));
  });
}

/** An archive whose last entry, five megabytes of zeros, claims another size. */
function claimingSize(sizeBytes: number) {
  const zip = Buffer.from(withEntries((entries) => (entries.zeros = new Uint8Array(5_000_000))));
  zip.writeUInt32LE(sizeBytes, zip.lastIndexOf('PK\x01\x02') + 24);
  return zip;
}

function open(source: ByteSource) {
  return openArchive(source, { progress: async () => {}, sha256: async (bytes) => fileFields(bytes).sha256 });
}

test.each<[string, () => Uint8Array, RegExp]>([
  ['an empty file', () => new Uint8Array(), /not an archive from this app/],
  ['a spreadsheet', () => strToU8('property,date,year\r\n'.repeat(9)), /not an archive from this app/],
  ['some other ZIP', () => zipSync({ 'holiday.jpg': Uint8Array.of(1) }), /not an archive from this app/],
  ['another program’s records', () => zipSync({ 'records.json': strToU8('[]') }), /not an archive from this app/],
  ['a download cut short', () => archive.subarray(0, -30), /damaged.*cut short/],
  ['a missing receipt', () => withEntries((entries) => delete entries[CLOSING_STATEMENT]), /HUD-1\.pdf” is missing/],
  [
    'an altered receipt',
    () => withEntries((entries) => entries[CLOSING_STATEMENT]!.fill(0, 50, 60)),
    /has been changed/,
  ],
  ['broken JSON', () => withEntries((entries) => (entries['records.json'] = strToU8('{"kind'))), /not valid JSON/],
  [
    'a negative amount',
    () => withRecords((json) => (json.homes[0].expenses[1].amountCents = -5)),
    /expenses\.1\.amountCents/,
  ],
  ['a row twice', () => withRecords((json) => json.homes.push(json.homes[0])), /damaged/],
  [
    'a row of another home',
    () => withRecords(({ homes: [home] }) => (home.expenses[0].propertyId = home.expenses[0].id)),
    /damaged/,
  ],
  ['a newer format', () => withRecords((json) => Object.assign(json, { format: 2, homes: 'new' })), /newer version/],
  [
    'two archives in one',
    () => withEntries((entries) => (entries['old/records.json'] = strToU8('{}'))),
    /more than one/,
  ],
  ['a password', () => zipWithEncryptionFlag(unzipSync(archive)), /password/],
  ['an entry of 3 GB', () => claimingSize(3e9), /too large.*256 MB/],
  ['an entry that is larger than it claims', () => claimingSize(10), /“zeros” cannot be read/],
])('refuses %s, and changes nothing', async (_, make, reason) => {
  expect(await restoreOnDevice(device, make())).toMatchObject({ ok: false, message: expect.stringMatching(reason) });
  await expectNothingChanged();
});

test('refuses a file over the limit without reading it', async () => {
  const read = jest.fn();
  expect(await open({ sizeBytes: 33 * 2 ** 30, read })).toMatchObject({ code: 'too_large' });
  expect(read).not.toHaveBeenCalled();
});

test('one wrong byte anywhere is either refused or harmless', async () => {
  const anywhere = fc.oneof(
    fc.nat(archive.length - 1),
    fc.nat(3_000).map((back) => archive.length - 1 - back),
  );
  const flipping = fc.asyncProperty(fc.noBias(anywhere), fc.integer({ min: 1, max: 255 }), async (at, bits) => {
    const bytes = archive.slice();
    bytes[at]! ^= bits;
    const opened = await open(pickedFile('archive.zip', bytes));
    if (!opened.ok) return void expect(opened.message).toContain('Nothing was changed.');
    expect(opened.value.homes).toEqual([original.home]);
    for (const row of original.home.documents)
      expect(row).toMatchObject(fileFields(valueOf(await opened.value.readFile(row))));
  });
  await fc.assert(flipping, { seed: 523, numRuns: 400 });
});

test('canceling while files are copied takes them back', async () => {
  const restoring = restoreOnDevice(device, archive, async ({ label, done }) => {
    if (label.startsWith('Restoring') && done === 3) throw new Error('Canceled');
  });
  await expect(restoring).rejects.toThrow('Canceled');
  await expectNothingChanged();
});

test('a device that fills up half way says so, and saves no row', async () => {
  const restored = await restoreOnDevice(device, archive, async ({ label, done }) => {
    device.services.setStorageFull(label.startsWith('Restoring') && done === 2);
  });
  expect(restored).toMatchObject({
    ok: false,
    message: expect.stringMatching(/could not be restored.*Nothing was changed/),
  });
  await expectNothingChanged();
});
