import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { AppContext } from '../../src/screens/shared/app-context';
import type { MemoryServices } from './memory-services';
import { createSignedInServices, type StoredState } from './offline-device';
import { launch, type Device } from './running-device';
import { createStandInPickers } from './stand-in-pickers';
import { createStandInSharing } from './stand-in-sharing';

// Jest lays nothing out, so a list is told its size, as FlashList's own Jest setup does.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 2000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 2000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));

const running: Device[] = [];

afterEach(async () => {
  for (const device of running.splice(0)) await act(() => device.close());
  jest.useRealTimers();
});

const FRAME_DURATION_MS = 20;

/** `renderRouter` installs fake timers, so work that waits for a paint runs only when they advance. */
function advanceOneFrame() {
  return act(async () => jest.advanceTimersByTime(FRAME_DURATION_MS));
}

interface AppState extends StoredState {
  /** An earlier render's, to open the app again on the same device, or new ones for a signed-out device. */
  services?: MemoryServices;
  pickers?: ReturnType<typeof createStandInPickers>;
  renderPdf?(html: string): Promise<Uint8Array>;
}

/** The whole app, on its real routes and data layer, on a device held in memory. */
export async function renderApp(url: string, state: AppState = {}) {
  const { services, pickers = createStandInPickers(), renderPdf = jest.fn(), ...stored } = state;
  const device = await launch(services ?? (await createSignedInServices(stored)));
  running.push(device);
  const standIns = { pickers, sharing: createStandInSharing(), printer: { renderPdf } };
  const app = { session: device.session, services: { ...device.services, ...standIns } };
  const view = renderRouter('src/app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppContext value={app}>{children}</AppContext>,
  });
  await act(async () => {});
  await advanceOneFrame();
  return {
    ...standIns,
    device,
    pathname: () => view.getPathname(),
    /** As the system does, with no warning to the screens. */
    async kill() {
      await act(() => device.close());
      view.unmount();
    },
  };
}

/** Presses the last control of that name, which is a dialog's while one is open. */
export async function press(name: string | RegExp, role = 'button') {
  const controls = await screen.findAllByRole(role, { name });
  await act(async () => fireEvent.press(controls.at(-1)!));
  await advanceOneFrame();
}

export async function type(label: string | RegExp, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
  await advanceOneFrame();
}
