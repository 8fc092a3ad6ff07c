import { screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { aDocument, aHome, anExpense } from '../support/records';
import { press, renderApp, type } from '../support/render-app';
import { createStandInPickers, pickedPdf, pickedPhoto } from '../support/stand-in-pickers';

const roof = anExpense();

async function openEditor(documentCount: number) {
  const documents = Array.from({ length: documentCount }, (_, at) =>
    aDocument({ name: `Page ${at + 1}`, expenseId: roof.id }),
  );
  const home = aHome({ expenses: [roof], documents });
  return renderApp(`/homes/${home.property.id}/expenses/${roof.id}`, { homes: [home] });
}

test('additions and removals take effect only with Save', async () => {
  const { pickers, device } = await openEditor(1);
  pickers.willPick(pickedPhoto('front.jpg'), pickedPhoto('blurred.jpg'));
  await press('Pick photo');
  await press('Remove blurred');
  await press('Remove Page 1');
  expect(screen.getByText(/That is final/)).toBeOnTheScreen();
  await press('Delete document');
  expect(device.home().documents).toMatchObject([{ name: 'Page 1' }]);

  await press('Save');
  expect(device.home().documents).toMatchObject([{ name: 'front', expenseId: roof.id }]);
  expect(device.services.disk.files.size).toBe(1);
});

test('an expense takes 20 documents, and says why it takes no more', async () => {
  const { pickers, device } = await openEditor(18);
  pickers.willPick(...['a', 'b', 'c', 'd'].map((name) => pickedPdf(`${name}.pdf`)));
  await press('Pick PDF');
  expect(await screen.findByText(/2 files were not added. You can attach at most 20 documents/)).toBeOnTheScreen();
  await press('Save');
  expect(device.home().documents).toHaveLength(20);
});

test('a photo taken while the system closed the app reaches the form that asked for it', async () => {
  const before = await openEditor(0);
  const editor = before.pathname();
  before.pickers.takePhoto = () => new Promise(() => {});
  await type('Title', 'Slate roof');
  await press('Take photo');
  await before.kill();

  const pickers = createStandInPickers();
  pickers.willRecover(pickedPhoto('slates.jpg'));
  // Only Android closes an app in this way, so only there does a launch lead back to the form.
  const after = await renderApp(Platform.OS === 'android' ? '/' : editor, {
    services: before.device.services,
    pickers,
  });
  await screen.findByRole('button', { name: 'Remove slates' });
  await press('Save');
  expect(after.device.home()).toMatchObject({ expenses: [{ title: 'Slate roof' }], documents: [{ name: 'slates' }] });
  expect(after.device.account.unsentWork().draftCount).toBe(0);
});
