import { randomBytes } from 'node:crypto';

import { requestOk, type Credentials } from '../../dev/stack/api';
import type { Expense } from '../../src/core/records/expense';
import { launchSignedInDevice } from '../support/device';
import type { MemoryDisk } from '../support/memory-disk';
import { createMemoryServices } from '../support/memory-services';
import { aHomeWithRoof, anExpense } from '../support/records';
import { launch, type Device } from '../support/running-device';
import { sharedStack } from '../support/stack';
import { signUp } from '../support/users';

const openDevices: Device[] = [];
afterEach(() => Promise.all(openDevices.splice(0).map((device) => device.close())));

function registerDevice(device: Device) {
  device.services.holdTimers();
  openDevices.push(device);
  return device;
}

export async function signInNewDevice(user: Credentials) {
  return registerDevice(await launchSignedInDevice(sharedStack(), user));
}

/** Without `disk`, a device that has never signed in. With the `disk` of a running device, a second tab. */
export async function launchDevice(disk?: MemoryDisk) {
  return registerDevice(await launch(createMemoryServices(sharedStack().serverUrl, disk)));
}

/** A new account with one home and its roof, on two devices whose timers fire only through `skipAhead`. */
export async function setUpAccount() {
  const user = await signUp(sharedStack());
  const [phone, laptop] = await Promise.all([signInNewDevice(user), signInNewDevice(user)]);
  await phone.saveHome(aHomeWithRoof());
  await syncDevices(phone, laptop);
  const propertyId = phone.home().property.id;
  const fetchServerRows = async () => (await requestOk(user, `GET /properties/${propertyId}/records`)).rows;
  return { user, phone, laptop, propertyId, fetchServerRows };
}

export async function syncDevices(...devices: Device[]) {
  for (const device of devices) await device.sync();
}

export function getRoof(device: Device) {
  return device.home().expenses.find(({ category }) => category === 'roofing')!;
}

export function editRoof(device: Device, fields: Partial<Expense>) {
  return device.save({ table: 'expenses', row: { ...getRoof(device), ...fields } });
}

/** A new expense as the editor submits it: without `changeId` or `updatedAt`. */
export function createExpenseEdit(device: Device, title: string, fields: Partial<Expense> = {}) {
  const row = anExpense({ propertyId: device.home().property.id, title, category: 'other', ...fields });
  return { table: 'expenses', row: { ...row, changeId: undefined, updatedAt: undefined } } as const;
}

export function addExpense(device: Device, title: string, fields?: Partial<Expense>) {
  return device.save(createExpenseEdit(device, title, fields));
}

export function getTitles(device: Device, propertyId?: string) {
  return device
    .home(propertyId)
    .expenses.map(({ title }) => title)
    .sort();
}

export function createPhoto(sizeBytes = 2_000) {
  const bytes = new Uint8Array(randomBytes(sizeBytes));
  bytes.set([0xff, 0xd8, 0xff, 0xe0]);
  return bytes;
}
