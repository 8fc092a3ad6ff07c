// Valid rows with plain defaults, for the sample account and for tests. Each takes the fields that differ.
import { createHash, randomUUID } from 'node:crypto';

import type { Adjustment } from '../../src/core/records/adjustment';
import type { ClosingCost } from '../../src/core/records/closing-cost';
import type { DocumentRow } from '../../src/core/records/document';
import type { Expense } from '../../src/core/records/expense';
import { FORMAT_VERSION, type Version } from '../../src/core/records/fields';
import type { Project } from '../../src/core/records/project';
import type { Property } from '../../src/core/records/property';
import { PLAIN_HISTORY } from '../../src/core/records/property-history';
import type { PropertyRecords } from '../../src/core/records/property-records';
import { PLAIN_CIRCUMSTANCES } from '../../src/core/records/sale-circumstances';
import type { SaleEstimate, SellingExpense } from '../../src/core/records/sale-estimate';
import type { Settings } from '../../src/core/records/settings';

const SAVED_AT = '2025-01-15T12:00:00.000Z';

export function dollars(amount: number): number {
  return Math.round(amount * 100);
}

function newRow(): Version & { id: string } {
  const version = { format: FORMAT_VERSION, changeId: randomUUID(), replaces: null, updatedAt: SAVED_AT } as const;
  return { id: randomUUID(), ...version, deleted: false };
}

function newChildRow(): Version & { id: string; propertyId: string } {
  return { ...newRow(), propertyId: randomUUID() };
}

export function settingsRow(fields: Partial<Settings> = {}): Settings {
  return { ...newRow(), disclaimerAckAt: SAVED_AT, defaultFilingStatus: 'single', ...fields };
}

export function aClosingCost(fields: Partial<ClosingCost> = {}): ClosingCost {
  return { id: randomUUID(), kind: 'title', label: null, amountCents: dollars(8_000), ...fields };
}

/** A single owner's main home, bought in 2010 for $400,000 with $8,000 of closing costs. */
export function aProperty(fields: Partial<Property> = {}): Property {
  return {
    ...newRow(),
    nickname: 'Maple Street',
    address: null,
    type: 'single_family',
    purchaseDate: '2010-06-15',
    purchasePriceCents: dollars(400_000),
    closingCosts: [aClosingCost()],
    filingStatus: 'single',
    primaryResidence: true,
    history: PLAIN_HISTORY,
    createdAt: SAVED_AT,
    ...fields,
  };
}

/** A $20,000 roof from 2018, classified as an improvement. */
export function anExpense(fields: Partial<Expense> = {}): Expense {
  return {
    ...newChildRow(),
    title: 'New roof',
    date: '2018-05-10',
    amountCents: dollars(20_000),
    category: 'roofing',
    contractor: null,
    notes: null,
    classification: 'improvement',
    helperAnswers: null,
    estimated: false,
    moneyBack: false,
    replacedDate: null,
    projectId: null,
    importId: null,
    ...fields,
  };
}

export function anAdjustment(fields: Partial<Adjustment> = {}): Adjustment {
  return {
    ...newChildRow(),
    kind: 'energy_credit',
    date: '2019-04-15',
    amountCents: dollars(1_000),
    expenseId: null,
    notes: null,
    ...fields,
  };
}

export function aProject(fields: Partial<Project> = {}): Project {
  return { ...newChildRow(), name: 'Kitchen remodel', notes: null, ...fields };
}

/** The size and hash that a document's row gives for these bytes. */
export function fileFields(bytes: Uint8Array): Pick<DocumentRow, 'sizeBytes' | 'sha256'> {
  return { sizeBytes: bytes.length, sha256: createHash('sha256').update(bytes).digest('hex') };
}

export function aDocument(fields: Partial<DocumentRow> = {}): DocumentRow {
  return {
    ...newChildRow(),
    expenseId: null,
    adjustmentId: null,
    projectId: null,
    name: 'Receipt',
    closingStatement: false,
    mime: 'image/jpeg',
    sizeBytes: 1,
    sha256: '0'.repeat(64),
    createdAt: SAVED_AT,
    ...fields,
  };
}

export function aSellingExpense(fields: Partial<SellingExpense> = {}): SellingExpense {
  const line = { kind: 'commission', label: null, amountCents: dollars(40_000), rateBasisPoints: null } as const;
  return { id: randomUUID(), ...line, ...fields };
}

/** A sale in 2025 for $800,000 with $40,000 of commission, and the 2-of-5 test met. */
export function aSaleEstimate(fields: Partial<SaleEstimate> = {}): SaleEstimate {
  return {
    ...newChildRow(),
    saleDate: '2025-06-30',
    salePriceCents: dollars(800_000),
    sellingExpenses: [aSellingExpense()],
    ownershipUseMet: true,
    circumstances: PLAIN_CIRCUMSTANCES,
    createdAt: SAVED_AT,
    ...fields,
  };
}

/** Gathers rows into one home, pointing each at its property. */
export function aHome({ property = aProperty(), ...rows }: Partial<PropertyRecords> = {}): PropertyRecords {
  const adopt = <Row>(children: readonly Row[] = []): Row[] =>
    children.map((row) => ({ ...row, propertyId: property.id }));
  return {
    property,
    expenses: adopt(rows.expenses),
    adjustments: adopt(rows.adjustments),
    projects: adopt(rows.projects),
    documents: adopt(rows.documents),
    saleEstimates: adopt(rows.saleEstimates),
    unreadableCount: rows.unreadableCount ?? 0,
  };
}
