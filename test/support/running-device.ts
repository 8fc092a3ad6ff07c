import type { DocumentRow } from '../../src/core/records/document';
import type { PropertyRecords } from '../../src/core/records/property-records';
import type { Edit, TableRow } from '../../src/core/records/tables';
import type { Result } from '../../src/core/result';
import type { Watchable } from '../../src/data/account';
import { createSession } from '../../src/data/create-session';
import type { MemoryServices } from './memory-services';
import { aDocument } from './records';

export function valueOf<Value>(result: Result<Value>): Value {
  if (!result.ok) throw new Error(`${result.code}: ${result.message}`);
  return result.value;
}

/** Resolves with the first state of `store`, the current one included, that satisfies `predicate`. */
export function waitForState<State>(store: Watchable<State>, predicate: (state: State) => unknown) {
  return new Promise<State>((resolve) => {
    function checkState(state: State) {
      if (!predicate(state)) return;
      unsubscribe();
      resolve(state);
    }
    const unsubscribe = store.subscribe(checkState);
    checkState(store.getState());
  });
}

export function rowsOf({ property, unreadableCount: _, ...children }: PropertyRecords) {
  const rows = Object.entries(children).flatMap(([table, list]) => list.map((row) => ({ table, row })));
  return [{ table: 'properties', row: property }, ...rows] as TableRow[];
}

/** Runs the app's real data layer on those services. Its helpers throw where the app would show a failure. */
export async function launch(services: MemoryServices) {
  async function open() {
    const session = createSession(services);
    await waitForState(session.state, ({ phase }) => phase !== 'opening');
    return session;
  }

  const device = {
    services,
    session: await open(),
    get account() {
      const state = device.session.state.getState();
      if (!('account' in state)) throw new Error(`The device is ${state.phase}.`);
      return state.account;
    },
    records: () => device.account.records.getState(),
    status: () => device.account.status.getState(),
    /** That property's records, or else the first's. */
    home(propertyId?: string) {
      const { properties } = device.records();
      const home = propertyId ? properties.get(propertyId) : [...properties.values()][0];
      if (!home) throw new Error('The device does not show that property.');
      return home;
    },
    save: async (...edits: Edit[]) => valueOf(await device.account.save(edits)),
    saveHome: async (home: PropertyRecords) => valueOf(await device.account.save(rowsOf(home))),
    async attach(bytes: Uint8Array, fields: Partial<DocumentRow> = {}) {
      const file = valueOf(await device.account.files.keep(bytes, fields.id));
      const row = aDocument({ propertyId: fields.propertyId ?? device.home().property.id, ...fields, ...file });
      await device.save({ table: 'documents', row });
      return row;
    },
    sync: async () => valueOf(await device.account.sync()),
    /** Syncs, and waits for the uploads too. */
    async syncFiles() {
      await device.sync();
      await waitForState(device.account.status, ({ unsentFileCount }) => unsentFileCount === 0);
      await device.sync();
    },
    /** Closes the app and opens it again. */
    async restart() {
      await device.close();
      device.session = await open();
    },
    close: () => device.session.close(),
  };
  return device;
}

export type Device = Awaited<ReturnType<typeof launch>>;
