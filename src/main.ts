import { createDeviceServices } from './platform/device-services';
import { start } from './start';

// A phone build is given the server's address. A browser talks to the server that served the page.
start(createDeviceServices(process.env.EXPO_PUBLIC_SERVER_URL ?? window.location.origin));
