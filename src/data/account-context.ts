import type { Send } from './api/http';
import type { RecordStore } from './records/record-store';
import type { RowReader } from './records/row-reader';
import type { DataServices } from './services/data-services';

/** What binds sync and files to one account: its own store, and requests that carry its own token. */
export interface AccountContext {
  services: DataServices;
  userId: string;
  store: RecordStore;
  readRow: RowReader;
  send: Send;
}
