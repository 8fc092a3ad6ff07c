import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';

import { writeArchive } from '../../../src/core/archive/write-archive';
import { safeName } from '../../../src/core/report/file-names';
import { success } from '../../../src/core/result';
import { aDocumentedHome, buildArchive, everythingOf } from '../../support/archives';
import { aJob } from '../../support/node-printer';
import { pdfText } from '../../support/pdf-text';
import { aPdf, aPicture, documentsOf } from '../../support/receipts';
import { aDocument, aHome, anExpense, aProperty } from '../../support/records';

const REPORT = 'Maple Street/Maple Street cost basis report 2027-01-07.pdf';
const PHOTO = 'Maple Street/Documents/002 2018-05-10 New roof - Factura de Peña.jpg';

test('holds the reports, the original files under readable names, and every record', async () => {
  const { home, files } = await aDocumentedHome();
  const entries = unzipSync(await buildArchive([home], files));
  expect(Object.keys(entries)).toEqual([
    'Maple Street/Documents/001 Closing statement - HUD-1.pdf',
    PHOTO,
    'Maple Street/Documents/003 2018-05-10 New roof - The same photo.jpg',
    REPORT,
    'Maple Street/Maple Street expenses 2027-01-07.csv',
    'README.txt',
    'records.json',
  ]);
  const photoId = home.documents[1]!.id;
  expect(entries[PHOTO]).toEqual(files[photoId]);
  expect(JSON.parse(strFromU8(entries['records.json']!))).toMatchObject({
    kind: 'home-cost-basis-archive',
    format: 1,
    homes: [home],
    files: { [photoId]: PHOTO },
  });
  expect(strFromU8(entries['README.txt']!)).toContain('Adjusted basis: $426,951.40');
  expect(pdfText(entries[REPORT]!).join(' ')).toMatch(/\$426,951\.40.*Exhibits 2–3 .*Documents folder/);
});

test('names what it had to leave out in the README, the report and the records', async () => {
  const { home, files } = await aDocumentedHome();
  const photoId = home.documents[1]!.id;
  delete files[photoId];
  const entries = unzipSync(await buildArchive([{ ...home, unreadableCount: 3 }], files, { unreadableHomeCount: 1 }));
  expect(entries[PHOTO]).toBeUndefined();
  const readme = strFromU8(entries['README.txt']!);
  expect(readme).toMatch(/NOT INCLUDED: Exhibit 2, Factura de Peña \(New roof, May 10, 2018\).*offline/);
  expect(readme).toMatch(/could not read 3 records[^]*NOT INCLUDED: 1 home/);
  expect(pdfText(entries[REPORT]!).at(-1)).toMatch(/Factura de Peña New roof, May 10, 2018 Not included/);
  expect(JSON.parse(strFromU8(entries['records.json']!)).files[photoId]).toBeNull();
});

test('no nickname or title can leave its folder or take another file’s place', async () => {
  const expense = anExpense({ title: '../../up: "a/b"?' });
  const { documents, files } = documentsOf({ name: '..\\C:\\x. ', expenseId: expense.id, bytes: aPicture() });
  const named = (nickname: string) => aHome({ property: aProperty({ nickname }) });
  const homes = [
    aHome({ ...named('..'), expenses: [expense], documents }),
    ...['Cabin', 'cabin', 'NUL', 'records.json'].map(named),
  ];
  const paths = Object.keys(unzipSync(await buildArchive(homes, files)));
  expect(paths[0]).toBe('Untitled/Documents/001 2018-05-10 up a b - C x.jpg');
  const folders = paths.filter((path) => path.endsWith('.csv')).map((path) => path.split('/')[0]);
  expect(folders).toEqual(['Untitled', 'Cabin', 'cabin (2)', 'NUL_', 'records.json (2)']);
});

test('any text makes a name that every file system takes', () => {
  const text = fc.string({
    unit: fc.oneof(fc.constantFrom(...'. /\\:*王🏠a'), fc.string({ unit: 'binary', maxLength: 1 })),
    maxLength: 120,
    size: 'max',
  });
  fc.assert(
    fc.property(text, (typed) => {
      expect(safeName(typed)).not.toMatch(/^$|^[. ]|[. ]$|[\0-\x1f<>:"/\\|?*\ud800-\udfff]/u);
      expect(Buffer.byteLength(safeName(typed))).toBeLessThanOrEqual(101);
    }),
    { seed: 523, numRuns: 500 },
  );
});

test('memory does not grow with the number of receipts', async () => {
  setFlagsFromString('--expose-gc');
  const collectGarbage = runInNewContext('gc');
  const printed = await aPdf(['Report']);
  const heldBytes: number[] = [];
  const job = aJob(
    {},
    {
      readFile: async () => success(new Uint8Array(100_000)),
      renderPdf: async () => printed,
      async progress({ done }) {
        if (done !== 20 && done !== 499) return;
        // The second collection waits for the first one's buffers to be freed.
        collectGarbage();
        collectGarbage();
        heldBytes.push(process.memoryUsage().arrayBuffers);
      },
    },
  );
  let writtenBytes = 0;
  const home = aHome({ documents: Array.from({ length: 500 }, () => aDocument()) });
  await writeArchive(everythingOf([home]), job, async (chunk) => void (writtenBytes += chunk.length));
  expect(writtenBytes).toBeGreaterThan(50_000_000);
  expect(heldBytes[1]! - heldBytes[0]!).toBeLessThan(1_000_000);
});
