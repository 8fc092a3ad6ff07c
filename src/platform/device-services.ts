import type { DeviceServices } from '../data/services/device-services';
import { createDataServices } from './data-services';
import { createPickers } from './pickers';
import { createPrinter } from './printer';
import { createSharing } from './sharing';

export function createDeviceServices(serverUrl: string): DeviceServices {
  return {
    ...createDataServices(serverUrl),
    pickers: createPickers(),
    sharing: createSharing(),
    printer: createPrinter(),
  };
}
