import { screen } from 'expo-router/testing-library';

import { aHome } from '../support/records';
import { press, renderApp, type } from '../support/render-app';

const RESTORED_NOTICE = /Here is what you had typed/;

const home = aHome();
const homePath = `/homes/${home.property.id}`;

type App = Awaited<ReturnType<typeof renderApp>>;

async function restartApp(app: App, path: string) {
  await app.kill();
  return renderApp(path, { services: app.device.services });
}

/** Simulates a kill after the row is written and before its draft is removed. */
function blockDraftRemoval({ device }: App) {
  jest.spyOn(device.account.drafts, 'remove').mockReturnValue(new Promise(() => {}));
}

async function fillExpense() {
  await type('Title', 'New roof');
  await type('Amount', '20,000');
}

async function saveExpense() {
  await fillExpense();
  await press('Save');
}

async function saveAdjustment() {
  await type('Amount', '1,500');
  await type('Date', '2019');
  await press('Save');
}

async function saveProject() {
  await type('Project name', 'Kitchen remodel');
  await press('Save');
}

async function saveProperty() {
  await type('Nickname', 'Lake house');
  await press('Next');
  await type('Purchase date', '6/15/2010');
  await type('Purchase price', '400,000');
  await press('Next');
  await press('Next');
  await press('Next');
  await press('Save property');
}

test.each([
  ['expense', `${homePath}/expenses/new`, saveExpense],
  ['adjustment', `${homePath}/adjustments/new?kind=energy_credit`, saveAdjustment],
  ['project', `${homePath}/projects/new`, saveProject],
  ['property', '/homes/new', saveProperty],
])('the draft of a saved %s is not restored', async (_, path, saveForm) => {
  const app = await renderApp(path, { homes: [home] });
  blockDraftRemoval(app);
  await saveForm();

  const { device } = await restartApp(app, path);

  expect(device.account.unsentWork()).toMatchObject({ changeCount: 1, draftCount: 0 });
  expect(screen.queryByText(RESTORED_NOTICE)).toBeNull();
});

test('a restored draft that was saved without an edit is not restored again', async () => {
  const path = `${homePath}/expenses/new`;
  const firstApp = await renderApp(path, { homes: [home] });
  await fillExpense();
  const secondApp = await restartApp(firstApp, path);
  expect(screen.getByText(RESTORED_NOTICE)).toBeOnTheScreen();
  blockDraftRemoval(secondApp);
  await press('Save');

  await restartApp(secondApp, path);

  expect(screen.queryByText(RESTORED_NOTICE)).toBeNull();
});

test('the draft that follows "Save and add another" is restored', async () => {
  const path = `${homePath}/expenses/new`;
  const app = await renderApp(path, { homes: [home] });
  await fillExpense();
  await press('Save and add another');
  await type('Title', 'New deck');

  await restartApp(app, path);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('New deck');
});

test('a stored draft without newRowId is restored', async () => {
  const app = await renderApp(homePath, { homes: [home] });
  await app.device.account.drafts.write(`expense/new/${home.property.id}`, { values: { title: 'New deck' } });

  await restartApp(app, `${homePath}/expenses/new`);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('New deck');
});
