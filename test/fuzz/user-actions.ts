import { settingsOrDefaults } from '../../src/core/records/settings';
import type { Edit } from '../../src/core/records/tables';
import type { Result } from '../../src/core/result';
import { aClosingCost, aDocument, anExpense, aProperty } from '../support/records';
import type { Device } from '../support/running-device';
import type { Counts } from './counts';
import type { Oracle } from './oracle';
import type { Random } from './random';
import {
  formatContent,
  listConflicts,
  listDeletedRows,
  listLiveRows,
  observeVersion,
  type FuzzedRow,
} from './visible-rows';

export interface ActionContext {
  device: Device;
  /** Versions that editors opened in earlier steps, and which may be stale by now. */
  openEditors: FuzzedRow[];
  random: Random;
  oracle: Oracle;
  counts: Counts;
}

const EXPECTED_FAILURE_CODES = ['storage', 'erased', 'unknown_property'];

/** Counts an expected failure, and throws on any other. */
function checkResult<Value>({ counts }: ActionContext, result: Result<Value>): result is { ok: true; value: Value } {
  if (result.ok) return true;
  if (!EXPECTED_FAILURE_CODES.includes(result.code)) throw new Error(`Unexpected failure code ${result.code}.`);
  counts.failedSaves += 1;
  return false;
}

function pickLiveRow<Table extends FuzzedRow['table']>({ device, random }: ActionContext, table: Table) {
  const rows = listLiveRows(device).filter((row): row is Extract<FuzzedRow, { table: Table }> => row.table === table);
  return random.pickItem(rows);
}

function randomizeContent(random: Random, { table, row }: FuzzedRow): FuzzedRow {
  const text = random.nextUuid().slice(0, 8);
  const amountCents = random.nextInt(1_000_000);
  if (table === 'expenses') return { table, row: { ...row, title: text, amountCents, deleted: false } };
  if (table === 'documents') return { table, row: { ...row, name: text } };
  const closingCosts = [...row.closingCosts.slice(-1), aClosingCost({ id: random.nextUuid(), amountCents })];
  return { table, row: { ...row, nickname: text, closingCosts, deleted: false } };
}

async function createRow(context: ActionContext, template: FuzzedRow, propertyId: string) {
  const created = randomizeContent(context.random, template);
  const edit = { ...created, row: { ...created.row, changeId: undefined, updatedAt: undefined } } as Edit;
  if (!checkResult(context, await context.device.account.save([edit]))) return false;
  context.oracle.recordCreation(created.row.id, propertyId, formatContent(created));
  context.counts.edits += 1;
  return true;
}

/** Saves new content over `opened`, which also restores a deleted row. */
export async function editRow(context: ActionContext, opened: FuzzedRow | undefined) {
  if (!opened) return;
  const edited = randomizeContent(context.random, opened);
  if (!checkResult(context, await context.device.account.save([edited]))) return;
  context.oracle.recordEdit(observeVersion(opened), formatContent(edited));
  context.counts.edits += 1;
}

async function deleteRow(context: ActionContext, opened: FuzzedRow | undefined) {
  if (!opened) return;
  const deleted = { ...opened, row: { ...opened.row, deleted: true } } as FuzzedRow;
  if (!checkResult(context, await context.device.account.save([deleted]))) return;
  context.oracle.recordEdit(observeVersion(opened), formatContent(deleted));
  if (opened.table === 'documents') context.oracle.recordPermanentDeletion(opened.row.id);
  context.counts.deletes += 1;
}

export const USER_ACTION_WEIGHTS = {
  addProperty: 1,
  addExpense: 8,
  attachFile: 8,
  viewFile: 3,
  editRow: 40,
  editSettings: 2,
  openEditor: 6,
  saveOpenEditor: 6,
  deleteExpense: 6,
  deleteDocument: 2,
  deleteProperty: 1,
  restoreRow: 6,
  deleteForever: 3,
  settleConflict: 8,
};

export const userActions: Record<keyof typeof USER_ACTION_WEIGHTS, (context: ActionContext) => Promise<void> | void> = {
  async addProperty(context) {
    const id = context.random.nextUuid();
    await createRow(context, { table: 'properties', row: aProperty({ id }) }, id);
  },
  async addExpense(context) {
    const propertyId = pickLiveRow(context, 'properties')?.row.id;
    if (!propertyId) return userActions.addProperty(context);
    const row = anExpense({ id: context.random.nextUuid(), propertyId });
    await createRow(context, { table: 'expenses', row }, propertyId);
  },
  async attachFile(context) {
    const { device, random, oracle, counts } = context;
    const propertyId = pickLiveRow(context, 'properties')?.row.id;
    if (!propertyId) return;
    const bytes = Buffer.concat([Buffer.from('%PDF-'), Buffer.alloc(32 + random.nextInt(4_000), random.nextBytes())]);
    const file = await device.account.files.keep(bytes);
    if (!checkResult(context, file)) return;
    const row = aDocument({ ...file.value, propertyId });
    if (!(await createRow(context, { table: 'documents', row }, propertyId))) return;
    oracle.files.set(row.id, bytes);
    counts.attachments += 1;
  },
  viewFile(context) {
    const document = pickLiveRow(context, 'documents');
    if (document) void context.device.account.files.read(document.row);
  },
  editRow: (context) => editRow(context, context.random.pickItem(listLiveRows(context.device))),
  // Settings have no conflicts, so they are checked for convergence only.
  async editSettings(context) {
    const { device, random } = context;
    const settings = settingsOrDefaults(device.records().settings, device.account.userId);
    const defaultFilingStatus = random.nextBoolean(50) ? 'single' : 'married_joint';
    checkResult(context, await device.account.save([{ table: 'settings', row: { ...settings, defaultFilingStatus } }]));
  },
  openEditor({ device, random, openEditors }) {
    const opened = random.pickItem(listLiveRows(device));
    if (opened) openEditors.push(opened);
  },
  saveOpenEditor: (context) => editRow(context, context.openEditors.shift()),
  deleteExpense: (context) => deleteRow(context, pickLiveRow(context, 'expenses')),
  deleteDocument: (context) => deleteRow(context, pickLiveRow(context, 'documents')),
  deleteProperty: (context) => deleteRow(context, pickLiveRow(context, 'properties')),
  restoreRow: (context) => editRow(context, context.random.pickItem(listDeletedRows(context.device))),
  async deleteForever(context) {
    const { device, random, oracle, counts } = context;
    const item = random.pickItem(listDeletedRows(device));
    if (!item || !checkResult(context, await device.account.deleteForever(item))) return;
    oracle.recordPermanentDeletion(item.row.id);
    counts.deletesForever += 1;
  },
  async settleConflict(context) {
    const { device, random, oracle, counts } = context;
    const conflict = random.pickItem(listConflicts(device));
    const choice = random.nextBoolean(50) ? 'current' : 'other';
    if (!conflict || !checkResult(context, await device.account.settle(conflict, choice))) return;
    if (choice === 'other') oracle.recordEdit(observeVersion(conflict.current), observeVersion(conflict.other).content);
    else oracle.recordRejection(observeVersion(conflict.other));
    counts.conflictsSettled += 1;
  },
};
