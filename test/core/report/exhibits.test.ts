import { degrees, PDFDocument } from '@cantoo/pdf-lib';

import { DISCLAIMER } from '../../../src/core/disclaimer';
import type { PropertyRecords } from '../../../src/core/records/property-records';
import { listExhibits } from '../../../src/core/report/exhibits';
import { EVERYTHING } from '../../../src/core/report/selection';
import { MAX_VOLUME_BYTES, writePdfWithExhibits } from '../../../src/core/report/write-report';
import { aJob, collectFiles } from '../../support/node-printer';
import { readPdfPages } from '../../support/pdf-text';
import { aHeavyPicture, aPdf, aPicture, documentsOf } from '../../support/receipts';
import { aDocument, aHome, anAdjustment, anExpense, aProject } from '../../support/records';

const roof = anExpense();

async function report(records: PropertyRecords, bytesById: Record<string, Uint8Array>) {
  const { files, sink } = collectFiles();
  const omissions = await writePdfWithExhibits(
    { records, selection: EVERYTHING, today: '2027-01-07' },
    aJob(bytesById),
    sink,
  );
  const volumes = files
    .sort((one, other) => one.name.localeCompare(other.name))
    .map((file) => readPdfPages(file.bytes));
  const text = volumes[0]!.map((page) => page.text).join(' ');
  return { files, volumes, omissions, text, exhibits: volumes.flat().filter((page) => /^Exhibit \d/.test(page.text)) };
}

function reportOfReceipts(...receipts: Uint8Array[]) {
  const { documents, files } = documentsOf(
    ...receipts.map((bytes, at) => ({ bytes, name: `Paper ${at + 1}`, expenseId: roof.id })),
  );
  return report(aHome({ expenses: [roof], documents }), files);
}

async function encrypted(userPassword: string) {
  const pdf = await PDFDocument.load(await aPdf(['Private statement']));
  pdf.encrypt({ userPassword, ownerPassword: 'the bank' });
  return pdf.save();
}

test('numbers the closing statement first, then follows the table, and skips what is not listed', () => {
  const [project, credit, repair] = [aProject(), anAdjustment(), anExpense({ classification: 'repair' })];
  const deposit = anExpense({ projectId: project.id });
  const documents = [
    aDocument({ name: 'Form 5695', adjustmentId: credit.id }),
    aDocument({ name: 'Deposit check', expenseId: deposit.id }),
    aDocument({ name: 'Plumber', expenseId: repair.id }),
    aDocument({ name: 'Contract', projectId: project.id }),
    aDocument({ name: 'Of a deleted expense', expenseId: anExpense().id }),
    aDocument({ name: 'Roofer', expenseId: roof.id }),
    aDocument({ name: 'HUD-1', closingStatement: true }),
  ];
  const home = aHome({ expenses: [roof, deposit, repair], projects: [project], adjustments: [credit], documents });
  expect(listExhibits(home, [roof, deposit]).map(({ number, document }) => `${number} ${document.name}`)).toEqual([
    '1 HUD-1',
    '2 Of a deleted expense',
    '3 Roofer',
    '4 Contract',
    '5 Deposit check',
    '6 Form 5695',
  ]);
});

test('the table points to photos and PDF pages alike, blank pages included', async () => {
  const invoice = await aPdf(['Invoice front', '', 'Invoice back']);
  const { files, text, exhibits } = await reportOfReceipts(aPicture(), invoice, aPicture(80, 60, 'image/png'));
  expect(files.map((file) => file.name)).toEqual(['Maple Street cost basis report 2027-01-07.pdf']);
  expect(text).toContain('New roof Roofing Exhibits 1–3 $20,000.00');
  expect(exhibits.map((page) => [page.text.split(DISCLAIMER)[0]!.trim(), page.pictures.length])).toEqual([
    ['Exhibit 1 New roof, May 10, 2018', 1],
    ['Exhibit 2 (1 of 3) New roof, May 10, 2018 Invoice front', 0],
    ['Exhibit 2 (2 of 3) New roof, May 10, 2018', 0],
    ['Exhibit 2 (3 of 3) New roof, May 10, 2018 Invoice back', 0],
    ['Exhibit 3 New roof, May 10, 2018', 1],
  ]);
});

test('the closing costs reference the closing statement’s exhibit', async () => {
  const { documents, files } = documentsOf({ bytes: aPicture() }, { bytes: aPicture(), closingStatement: true });
  const { text } = await report(aHome({ documents }), files);
  expect(text).toContain('Closing costs Closing statement on file: Exhibit 1.');
});

test('a till roll and a panorama keep their shape, between the caption and the footer', async () => {
  const { exhibits } = await reportOfReceipts(aPicture(100, 2000), aPicture(2000, 100));
  const boxes = exhibits.map((page) => page.pictures[0]!);
  expect(boxes.map((box) => (box.right - box.left) / (box.top - box.bottom))).toEqual([
    expect.closeTo(1 / 20),
    expect.closeTo(20),
  ]);
  expect(boxes.filter(({ left, bottom, right, top }) => left < 47 || right > 565 || bottom < 60 || top > 730)).toEqual(
    [],
  );
});

test('pages of any size and rotation land on Letter as a viewer shows them', async () => {
  const scan = await aPdf(['', '', '', '', ''], (page, at) => {
    page.setMediaBox(-100, 50, 1200, 1700);
    page.setRotation(degrees([0, 90, 180, 270, -90][at]!));
    page.drawText('Corner', { x: -96, y: 54 });
  });
  const { exhibits } = await reportOfReceipts(scan);
  const corners = exhibits.map((page) => page.runs.find((run) => run.text === 'Corner')!);
  expect(
    corners.map(
      ({ x, y, angle }) => `${y > 700 ? 'top' : 'bottom'} ${x < 306 ? 'left' : 'right'} ${(angle + 360) % 360}`,
    ),
  ).toEqual(['bottom left 0', 'top left 270', 'top right 180', 'bottom right 90', 'bottom right 90']);
  expect(corners.filter(({ x, y }) => x < 48 || x > 564 || y < 60 || y > 730)).toEqual([]);
  for (const page of exhibits)
    expect(page).toMatchObject({ width: 612, height: 792, text: expect.stringContaining(DISCLAIMER) });
});

test('a filled-in form keeps its answers', async () => {
  const invoice = await aPdf(['Total:'], (page) => {
    const total = page.doc.getForm().createTextField('total');
    total.setText('$19,999.99');
    total.addToPage(page, { x: 406, y: 700, width: 200, height: 20 });
  });
  const answer = (await reportOfReceipts(invoice)).exhibits[0]!.runs.find((run) => run.text === '$19,999.99');
  expect(answer!.x).toBeGreaterThan(380);
  expect(answer!.y).toBeGreaterThan(640);
});

test('a form that leaves its answers for the viewer to draw keeps them too', async () => {
  const pdf = await PDFDocument.create();
  const total = pdf.getForm().createTextField('total');
  total.setText('$19,999.99');
  total.addToPage(pdf.addPage());
  for (const { dict } of total.acroField.getWidgets()) dict.delete(pdf.context.obj('AP'));
  const { exhibits } = await reportOfReceipts(await pdf.save({ updateFieldAppearances: false }));
  expect(exhibits[0]!.text).toContain('$19,999.99');
});

test('a PDF that opens without asking for its password is merged', async () => {
  expect((await reportOfReceipts(await encrypted(''))).exhibits[0]!.text).toContain('Private statement');
});

test('names each receipt that cannot be fetched or merged, and carries the rest', async () => {
  const { documents, files } = documentsOf(
    { name: 'Only on the server', bytes: aPicture(), expenseId: roof.id },
    { name: 'Good one', bytes: aPicture(), expenseId: roof.id },
    { name: 'Bank statement', bytes: await encrypted('secret'), expenseId: roof.id },
    { name: 'Broken scan', bytes: Buffer.from('%PDF-1.7\nnothing more'), expenseId: roof.id },
    { name: 'Broken photo', bytes: aPicture().subarray(0, 30), expenseId: roof.id },
    { name: 'Half a screenshot', bytes: aPicture(900, 900, 'image/png').subarray(0, 2_000), expenseId: roof.id },
  );
  delete files[documents[0]!.id];
  const { text, omissions, exhibits, volumes } = await report(aHome({ expenses: [roof], documents }), files);
  expect(omissions.map(({ exhibit }) => exhibit.number)).toEqual([1, 3, 4, 5, 6]);
  expect(volumes[0]![0]!.text).toContain('5 documents could not be included.');
  expect(text).toContain('Exhibits 1–6 not included: 1, 3–6');
  expect(text).toMatch(/1 Only on the server [^.]*Not included [^.]*offline/);
  expect(text).toMatch(/3 Bank statement [^.]*Not included It is locked by a password/);
  expect(text).toMatch(/4 Broken scan [^.]*Not included The file is damaged/);
  expect(exhibits.map((page) => page.text.slice(0, 9))).toEqual(['Exhibit 2']);
});

test('receipts too large for one file go into volumes, which the report lists', async () => {
  const heavy = aHeavyPicture(Math.floor(MAX_VOLUME_BYTES * 0.4));
  const { files, volumes, text } = await reportOfReceipts(heavy, heavy, heavy);
  expect(files.map((file) => file.name.slice(-12))).toEqual(['volume 1.pdf', 'volume 2.pdf', 'volume 3.pdf']);
  expect(Math.max(...files.map((file) => file.bytes.length))).toBeLessThan(MAX_VOLUME_BYTES);
  expect(text).toContain('This is volume 1 of 3.');
  expect(text).toMatch(/Paper 2 New roof, May 10, 2018 Volume 2 3 Paper 3 New roof, May 10, 2018 Volume 3/);
  expect(volumes[1]!.map((page) => page.text.slice(0, 9))).toEqual(['Exhibit 1', 'Exhibit 2']);
  expect(volumes[2]![0]!.text).toBe(
    `Exhibit 3 New roof, May 10, 2018 ${DISCLAIMER} Maple Street cost basis report 2027-01-07 Volume 3, page 1 of 1`,
  );
});
