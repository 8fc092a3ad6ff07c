import { createMemoryServices } from '../support/memory-services';
import { offlineDevice } from '../support/offline-device';
import { aDocument, aHome, aHomeWithRoof, aLargeHome, anExpense } from '../support/records';
import { launch, rowsOf, valueOf, type Device } from '../support/running-device';
import { createPhoto, editRoof, createExpenseEdit, getRoof, getTitles } from './fixtures';

const MONTH_MS = 31 * 24 * 3_600_000;

function getJournal(device: Device, name = 'records') {
  return device.services.disk.journals.get(`${device.account.userId}/${name}`)!;
}

describe('saving', () => {
  test('a batch of 20,000 rows is one journal entry', async () => {
    const device = await offlineDevice();
    const entryCount = getJournal(device).length;
    await device.saveHome(aLargeHome(20_000));
    expect(getJournal(device).length).toBe(entryCount + 1);
    await device.restart();
    expect(device.home().expenses.length).toBe(20_000);
  });

  test('the size of an edit’s journal entry does not depend on the row count', async () => {
    async function measureEntryLength(rowCount: number) {
      const device = await offlineDevice({ homes: [aLargeHome(rowCount)] });
      await editRoof(device, { title: 'Slate roof' });
      return getJournal(device).at(-1)!.text.length;
    }
    expect(await measureEntryLength(2_000)).toBe(await measureEntryLength(1));
  });

  test.each(['invalid', 'unknown_property', 'moved'] as const)('one %s row fails the whole batch', async (code) => {
    const otherHome = aHome();
    const device = await offlineDevice({ homes: [aHomeWithRoof(), otherHome] });
    const rowsByCode = {
      invalid: createExpenseEdit(device, 'Fence', { amountCents: 0.5 }).row,
      unknown_property: anExpense(),
      moved: { ...getRoof(device), propertyId: otherHome.property.id },
    };
    const badEdit = { table: 'expenses', row: rowsByCode[code] } as const;
    expect(await device.account.save([createExpenseEdit(device, 'Deck'), badEdit])).toMatchObject({ ok: false, code });
    expect(getTitles(device)).toEqual(['New roof']);
    expect(device.status().pendingChangeCount).toBe(0);
  });

  test('what an edit does not touch keeps its identity', async () => {
    const otherHome = aHome();
    const device = await offlineDevice({ homes: [aLargeHome(2), otherHome] });
    function listUntouchedObjects() {
      const { property, documents, expenses } = device.home();
      const { settings, recentlyDeleted, needsAttention } = device.records();
      const otherRecords = device.home(otherHome.property.id);
      return [property, documents, expenses[1], otherRecords, settings, recentlyDeleted, needsAttention];
    }
    const before = listUntouchedObjects();
    await editRoof(device, { title: 'Slate roof' });
    expect(getTitles(device)).toContain('Slate roof');
    listUntouchedObjects().forEach((object, index) => expect(object).toBe(before[index]));
  });

  test('adopted rows keep their version fields', async () => {
    const home = aHomeWithRoof();
    const device = await offlineDevice();
    valueOf(await device.account.adopt(rowsOf(home)));
    expect(device.home()).toEqual(home);
  });

  test('adopting an older version does not undo a later edit', async () => {
    const home = aHomeWithRoof();
    const device = await offlineDevice({ homes: [home] });
    await editRoof(device, { title: 'Slate roof' });
    valueOf(await device.account.adopt(rowsOf(home)));
    expect(getTitles(device)).toEqual(['Slate roof']);
  });
});

describe('drafts', () => {
  test('a draft survives the app being killed', async () => {
    const device = await offlineDevice();
    valueOf(await device.account.drafts.write('expense/new', { title: 'Fen' }));
    const relaunched = await launch(createMemoryServices('', device.services.disk.copy()));
    expect(relaunched.account.drafts.read('expense/new')).toEqual({ title: 'Fen' });
  });

  test('the journal is compacted as keystrokes accumulate', async () => {
    const device = await offlineDevice();
    for (let length = 1; length <= 500; length += 1) {
      valueOf(await device.account.drafts.write('expense/new', { notes: 'x'.repeat(length) }));
    }
    expect(getJournal(device, 'drafts').length).toBeLessThan(110);
  });

  test('a removed draft is unreadable before the removal is written', async () => {
    const { drafts } = (await offlineDevice()).account;
    valueOf(await drafts.write('expense/new', { title: 'Fen' }));
    void drafts.remove('expense/new');
    expect(drafts.read('expense/new')).toBeUndefined();
  });
});

describe('local files', () => {
  test('after a month, only a file that no draft or row references is removed', async () => {
    const device = await offlineDevice({ homes: [aHome()] });
    const saved = await device.attach(createPhoto());
    const drafted = valueOf(await device.account.files.keep(createPhoto()));
    const abandoned = valueOf(await device.account.files.keep(createPhoto()));
    valueOf(await device.account.drafts.write('expense/new', { attachments: [drafted] }));
    device.services.setClock(Date.now() + MONTH_MS);
    await device.restart();
    await new Promise(setImmediate);
    const reads = await Promise.all([saved, drafted, abandoned].map(device.account.files.read));
    expect(reads.map(({ ok }) => ok)).toEqual([true, true, false]);
  });

  test('discarding removes a file only if its row was never saved, even on a full device', async () => {
    const device = await offlineDevice({ homes: [aHome()] });
    const files = [await device.attach(createPhoto()), valueOf(await device.account.files.keep(createPhoto()))];
    device.services.setStorageFull(true);
    for (const { id } of files) await device.account.files.discard(id);
    expect((await Promise.all(files.map(device.account.files.read))).map(({ ok }) => ok)).toEqual([true, false]);
  });

  test('a new document whose file another tab has discarded is not saved without it', async () => {
    const device = await offlineDevice({ homes: [aHome()] });
    const file = valueOf(await device.account.files.keep(createPhoto()));
    await device.account.files.discard(file.id);
    const row = { ...aDocument({ ...file, propertyId: device.home().property.id }), changeId: undefined };
    expect(await device.account.save([{ table: 'documents', row }])).toMatchObject({ ok: false, code: 'no_file' });
  });

  test.each([
    ['a PDF', '%PDF-1.7', { value: { mime: 'application/pdf', sizeBytes: 8 } }],
    ['a PNG', '\x89PNG\r\n\x1a\n', { value: { mime: 'image/png' } }],
    ['an unsupported type', '<svg/>', { code: 'unsupported_type' }],
    ['an empty file', '', { code: 'empty' }],
  ])('%s is detected from the content', async (_, content, expected) => {
    const device = await offlineDevice();
    expect(await device.account.files.keep(Buffer.from(content, 'latin1'))).toMatchObject(expected);
  });

  test('different bytes never replace a document’s file', async () => {
    const device = await offlineDevice({ homes: [aHome()] });
    const { id } = await device.attach(createPhoto());
    expect(await device.account.files.keep(createPhoto(), id)).toMatchObject({ code: 'different_file' });
  });
});

test('failures back off from 2 seconds to 5 minutes', async () => {
  const { services } = await offlineDevice();
  services.holdTimers();
  const delaysMs: number[] = [];
  for (let failure = 0; failure < 10; failure += 1) {
    await new Promise(setImmediate);
    delaysMs.push(...services.timerDelaysMs());
    services.skipAhead(300_000);
  }
  expect(delaysMs.map((ms) => ms / 1_000)).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
});

test('a store that a newer app wrote is left untouched, and the app asks to be updated', async () => {
  const device = await offlineDevice();
  const journal = getJournal(device);
  journal.push({ position: journal.length + 1, text: '{"format":2}' });
  const before = [...journal];
  await device.restart();
  expect(device.session.state.getState()).toEqual({ phase: 'unavailable', message: expect.stringContaining('Update') });
  expect(journal).toEqual(before);
});

test('"Delete forever" erases the item’s draft from the journal, and keeps other drafts', async () => {
  const device = await offlineDevice();
  await device.saveHome(aHomeWithRoof());
  const roof = getRoof(device);
  await device.account.drafts.write(`expense/${roof.id}`, 'erased text');
  await device.account.drafts.write('property/new', 'retained text');
  valueOf(await device.account.save([{ table: 'expenses', row: { ...roof, deleted: true } }]));

  valueOf(await device.account.deleteForever(device.account.records.getState().recentlyDeleted[0]!));

  const journalText = JSON.stringify(getJournal(device, 'drafts'));
  expect(journalText).not.toContain('erased text');
  expect(journalText).toContain('retained text');
});
