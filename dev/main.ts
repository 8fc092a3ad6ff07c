import { createDeviceServices } from '../src/platform/device-services';
import { start } from '../src/start';
import { withStandInCamera } from './stand-in-camera';

const real = createDeviceServices(process.env.EXPO_PUBLIC_SERVER_URL ?? window.location.origin);

start({ ...real, pickers: withStandInCamera(real.pickers) });
