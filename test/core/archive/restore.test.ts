import { unzipSync, zipSync } from 'fflate';

import { adjustedBasis } from '../../../src/core/basis/adjusted-basis';
import { aDocumentedHome, buildArchive, restoreOnDevice } from '../../support/archives';
import { zipFrozenArchive } from '../../support/frozen-archive';
import { offlineDevice } from '../../support/offline-device';
import { aHeavyPicture, documentsOf } from '../../support/receipts';
import { aHome, dollars, fileFields } from '../../support/records';
import { valueOf, type Device } from '../../support/running-device';
import { zipAsStream, zipAsZip64 } from './zip-variants';

let original: Awaited<ReturnType<typeof aDocumentedHome>>;
let archive: Uint8Array;
let device: Device;

beforeAll(async () => {
  original = await aDocumentedHome();
  archive = await buildArchive([original.home], original.files);
});
beforeEach(async () => void (device = await offlineDevice({ settings: null })));
afterEach(() => device.close());

async function expectWholeHome() {
  expect(adjustedBasis(device.home()).adjustedBasisCents).toBe(dollars(426_951.4));
  expect(device.home().documents).toHaveLength(3);
  for (const row of device.home().documents) {
    expect(row).toMatchObject(fileFields(valueOf(await device.account.files.read(row))));
  }
}

function rezipped(rename: (name: string) => string, extras = {}) {
  const renamed = Object.entries(unzipSync(archive)).map(([name, bytes]) => [rename(name), bytes]);
  return zipSync({ ...extras, ...Object.fromEntries(renamed.reverse()) }, { level: 0 });
}

test('an empty account gets the same rows, figures, bytes and settings', async () => {
  expect(valueOf(await restoreOnDevice(device, archive)).counts).toEqual({ restored: 9, same: 0, newer: 0 });
  await device.restart();
  expect(device.home()).toEqual(original.home);
  expect(device.records().settings).toMatchObject({ id: device.account.userId, defaultFilingStatus: 'married_joint' });
  await expectWholeHome();
});

test('restoring twice changes nothing', async () => {
  await restoreOnDevice(device, archive);
  const before = [device.records(), device.status().pendingChangeCount];
  expect(valueOf(await restoreOnDevice(device, archive)).counts).toEqual({ restored: 0, same: 9, newer: 0 });
  expect([device.records(), device.status().pendingChangeCount]).toEqual(before);
});

test('what was changed or deleted since stays so', async () => {
  await restoreOnDevice(device, archive);
  const { expenses, adjustments, documents } = original.home;
  await device.save(
    { table: 'expenses', row: { ...expenses[0]!, amountCents: dollars(21_000) } },
    { table: 'adjustments', row: { ...adjustments[0]!, deleted: true } },
    { table: 'documents', row: { ...documents[0]!, deleted: true } },
  );
  const edited = device.home();
  expect(valueOf(await restoreOnDevice(device, archive)).counts).toEqual({ restored: 0, same: 6, newer: 3 });
  expect(device.home()).toEqual(edited);
  expect((await device.account.files.read(documents[0]!)).ok).toBe(false);
});

test('a later archive brings its edits over an earlier one', async () => {
  const [roof, ...others] = original.home.expenses;
  const later = { ...roof!, title: 'Slate roof', changeId: aHome().property.id, updatedAt: '2026-01-01T00:00:00.000Z' };
  await restoreOnDevice(device, archive);
  await restoreOnDevice(
    device,
    await buildArchive([{ ...original.home, expenses: [later, ...others] }], original.files),
  );
  expect(
    device
      .home()
      .expenses.map((row) => row.title)
      .sort(),
  ).toEqual(['Nails returned', 'Slate roof']);
});

test('a home deleted since is named, and stays deleted', async () => {
  await device.save({ table: 'properties', row: { ...original.home.property, deleted: true } });
  expect(valueOf(await restoreOnDevice(device, archive)).deletedHomes).toEqual(['Maple Street']);
  expect(device.records().properties.size).toBe(0);
});

test('a document that the archive was made without is named, and a later archive brings it', async () => {
  const { [original.home.documents[0]!.id]: _closingStatement, ...photos } = original.files;
  const partial = await buildArchive([original.home], photos);
  expect(valueOf(await restoreOnDevice(device, partial)).missingDocuments).toEqual(['HUD-1']);
  expect(device.home().documents).toHaveLength(2);
  expect(valueOf(await restoreOnDevice(device, archive)).counts.restored).toBe(1);
  await expectWholeHome();
});

test('a large photo that happens to hold ZIP signatures comes back byte for byte', async () => {
  const bytes = aHeavyPicture(2_500_000);
  [
    [7, 8],
    [3, 4],
    [1, 2],
    [5, 6],
  ].forEach((kind, at) => bytes.set([0x50, 0x4b, ...kind], 10_000 * (at + 1)));
  const { documents, files } = documentsOf({ bytes });
  valueOf(await restoreOnDevice(device, await buildArchive([aHome({ documents })], files)));
  expect(Buffer.compare(valueOf(await device.account.files.read(documents[0]!)), bytes)).toBe(0);
});

test('restores the frozen format 1 archive', async () => {
  valueOf(await restoreOnDevice(device, zipFrozenArchive()));
  await expectWholeHome();
});

test.each([
  ['ZIP64', zipAsZip64],
  ['a stream', zipAsStream],
])('restores an archive that was zipped again as %s', async (_layout, zipEntries) => {
  valueOf(await restoreOnDevice(device, zipEntries(unzipSync(archive))));
  await expectWholeHome();
});

test('opens a folder zipped again as macOS does, with its extra files and decomposed accents', async () => {
  const junk = Uint8Array.of(0, 5, 22, 7);
  const extras = { 'Copy/': new Uint8Array(), 'Copy/.DS_Store': junk, '__MACOSX/Copy/._records.json': junk };
  valueOf(
    await restoreOnDevice(
      device,
      rezipped((name) => `Copy/${name.normalize('NFD')}`, extras),
    ),
  );
  await expectWholeHome();
});

test('opens a folder zipped again as Windows does, with backslashes and mangled accents', async () => {
  valueOf(
    await restoreOnDevice(
      device,
      rezipped((name) => `Copy/${name}`.replaceAll('/', '\\').replace('ñ', '¤')),
    ),
  );
  await expectWholeHome();
});
