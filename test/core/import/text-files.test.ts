import { MAX_IMPORT_BYTES } from '../../../src/core/import/limits';
import { openImport } from '../../../src/core/import/open-import';
import { readImport } from './read-import';

const CLEAN = 'Date,What,Who,Cost\n2011-03-19,Kitchen,Peña,18900.50\n2019-10-22,Faucet,Al,140\n';
const encodeText = (text, encoding: BufferEncoding = 'utf8') => new Uint8Array(Buffer.from(text, encoding));

test.each([
  ['UTF-8', encodeText(CLEAN)],
  ['UTF-8 with a byte order mark', encodeText(`\ufeff${CLEAN}`)],
  ['UTF-16LE', encodeText(`\ufeff${CLEAN}`, 'utf16le')],
  ['UTF-16BE', new Uint8Array(Buffer.from(`\ufeff${CLEAN}`, 'utf16le').swap16())],
  ['Windows-1252', encodeText(CLEAN, 'latin1')],
  ['CRLF line endings', CLEAN.replaceAll('\n', '\r\n')],
  ['CR line endings', CLEAN.replaceAll('\n', '\r')],
  ['tabs', CLEAN.replaceAll(',', '\t')],
  ['semicolons and decimal commas', CLEAN.replaceAll(',', ';').replace('18900.50', '18.900,50')],
  ['an upper-case header', CLEAN.replace(/.*/, (header) => header.toUpperCase())],
  ['title rows and blank rows', `Our house\nSince 1998\n\n${CLEAN.replaceAll('\n', '\n,,,\n')}`],
  ['day-first dates', CLEAN.replace(/(\d{4})-(\d\d)-(\d\d)/g, '$3/$2/$1')],
])('%s reads like the clean file', async (_, source) => {
  expect((await readImport(source)).included).toMatchObject([
    { date: '2011-03-19', title: 'Kitchen', contractor: 'Peña', amountCents: 18_900_50 },
    { date: '2019-10-22', title: 'Faucet', contractor: 'Al', amountCents: 140_00 },
  ]);
});

test('reads a file at the row limit', async () => {
  const { included } = await readImport(`Date,What,Cost\n${'2019,Door,5\n'.repeat(20_000)}`);
  expect(included).toHaveLength(20_000);
});

test.each([
  ['a file over the size limit', new Uint8Array(MAX_IMPORT_BYTES + 1), /limit is 10 MB/],
  ['too many rows', '2019,Door,5\n'.repeat(20_200), /more than 20,000 rows/],
  ['too many columns', 'a,'.repeat(300), /more than 200 columns/],
  ['an empty file', encodeText(''), /empty/],
  ['a PDF', encodeText('%PDF-1.7'), /This is a PDF/],
  ['an .xls file', Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0), /Save it as \.xlsx/],
  ['an unclosed quotation mark', 'Date,What,Cost\n2019,"Door,5\n2020,Roof,9', /Row 2 has a quotation mark/],
  [
    'a stray quotation mark that merges two cells',
    'Date,What,Who,Cost\n2019,"Big" door,"Al",5',
    /Row 2 has a quotation mark/,
  ],
])('refuses %s', async (_, source, message) => {
  expect(await openImport(source)).toMatchObject({ ok: false, message: expect.stringMatching(message) });
});

test.each([
  '2011 Deck $3,200.',
  '1. 2011 Deck $3,200',
  '• Deck 2011 $3,200',
  'Deck $3,200 (2011)',
  'Deck $3,200.00 2011',
  '$3,200 Deck, 2011',
  'In 2011, Deck for $3,200',
])('reads the plain line "%s"', async (line) => {
  expect((await readImport(line)).included).toMatchObject([{ date: '2011', title: 'Deck', amountCents: 3_200_00 }]);
});
