import isEqual from 'fast-deep-equal';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { PropertyRecords } from '../../core/records/property-records';
import type { Settings } from '../../core/records/settings';
import type { TableRow } from '../../core/records/tables';
import type { AccountRecords, DeletedItem, Watchable } from '../account';
import { attentionItems } from './attention';
import { HomeRows } from './home-rows';
import { shownVersion, type RecordStore, type StampedRow } from './record-store';
import type { RowReader } from './row-reader';
import { rowKey, type Place } from './synced-row';
import { hasCurrentStamp } from './validation-stamp';

function deletedItems({ property, deletedExpenses }: HomeRows): DeletedItem[] {
  if (property === null) return [];
  if (property.deleted) return [{ table: 'properties', row: property }];
  return deletedExpenses.all().map((row) => ({ table: 'expenses', row }));
}

function toReadableRow(version: StampedRow, readRow: RowReader): TableRow | undefined {
  const { table, row } = version;
  if (row.erased) return undefined;
  if (hasCurrentStamp(version)) return { table, row } as TableRow;
  const result = readRow(table, row);
  return result.ok ? result.value : undefined;
}

/** What screens read. It follows the store row by row, so that an edit does not go over the whole account. */
export function createRecordView(store: RecordStore, readRow: RowReader): Watchable<AccountRecords> {
  const { contents } = store;
  const homes = new Map<string, HomeRows>();
  const places = new Map<string, Place>();
  let settings: Settings | null = null;
  let deletedSources: unknown[] = [];
  let recentlyDeleted: DeletedItem[] = [];

  function follow(key: string): void {
    const shown = shownVersion(contents, key);
    const place = shown ?? places.get(key);
    if (!place) return;
    if (shown) places.set(key, shown);
    else places.delete(key);

    const readable = shown && toReadableRow(shown, readRow);
    if (place.propertyId === null) {
      settings = readable?.table === 'settings' ? readable.row : null;
      return;
    }
    const home = homes.get(place.propertyId) ?? new HomeRows();
    homes.set(place.propertyId, home);
    home.put(place.table, key, readable);
    if (shown && !shown.row.deleted && !readable) home.unreadableKeys.add(key);
    else home.unreadableKeys.delete(key);
  }

  function followDeleted(all: HomeRows[]): void {
    const sources = all.map(({ property, deletedExpenses }) =>
      property?.deleted === false ? deletedExpenses.all() : property,
    );
    if (!shallow(sources, deletedSources)) recentlyDeleted = all.flatMap(deletedItems);
    deletedSources = sources;
  }

  function gather(previous?: AccountRecords): AccountRecords {
    const properties = new Map<string, PropertyRecords>();
    let unreadablePropertyCount = 0;
    homes.forEach((home, id) => {
      const records = home.records();
      if (records) properties.set(id, records);
      if (home.unreadableKeys.has(rowKey('properties', id))) unreadablePropertyCount += 1;
    });
    const all = [...homes.values()];
    const needsAttention = attentionItems(contents, readRow, all);
    followDeleted(all);
    const next: AccountRecords = {
      known: contents.times.has('listedAtMs'),
      settings,
      properties: previous && shallow(previous.properties, properties) ? previous.properties : properties,
      unreadablePropertyCount,
      recentlyDeleted,
      needsAttention:
        previous && isEqual(previous.needsAttention, needsAttention) ? previous.needsAttention : needsAttention,
    };
    return previous && shallow(previous, next) ? previous : next;
  }

  contents.confirmed.forEach((_, key) => follow(key));
  contents.pending.forEach((_, key) => follow(key));
  const view = createStore(() => gather());
  store.subscribe((writes) => {
    for (const [collection, key] of writes) {
      if (collection === 'confirmed' || collection === 'pending') follow(key);
    }
    view.setState(gather, true);
  });
  return view;
}
