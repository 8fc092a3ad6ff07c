import type { DataServices } from './data-services';
import type { Pickers } from './pickers';
import type { Printer } from './printer';
import type { Sharing } from './sharing';

/** Everything that differs between a phone, a browser and a test. An entry point hands it to `start`. */
export interface DeviceServices extends DataServices {
  pickers: Pickers;
  sharing: Sharing;
  printer: Printer;
}
