import type { Page } from '@playwright/test';

import { expectAccessible } from '../support/browser/accessibility';
import { expect, test } from '../support/browser/fixtures';
import { pickFiles } from '../support/browser/pick-files';
import { getButton, getField, getFigure } from '../support/browser/steps';
import { resizeViewport } from '../support/browser/viewport';
import { aPdf, aPicture } from '../support/receipts';
import { aHome, aHomeWithRoof, anExpense, aProject } from '../support/records';

/** The part of a 320 × 568 phone that its keyboard leaves visible. */
const VIEWPORT_ABOVE_KEYBOARD = { width: 320, height: 330 };

async function clickButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await page.getByRole('button', { name, exact: true }).last().click();
}

async function fillFields(page: Page, values: Record<string, string>) {
  for (const [name, value] of Object.entries(values)) await getField(page, name).fill(value);
}

async function readStoredText(page: Page) {
  return JSON.stringify(await page.context().storageState({ indexedDB: true }));
}

test('an expense with a photo takes four taps from the dashboard', async ({ page, openHome }) => {
  await openHome(aHome());

  await getButton(page, 'Add expense').click();
  await expect(getField(page, 'Title')).toBeFocused();
  await page.keyboard.type('New roof');
  await getField(page, 'Amount').click();
  await page.keyboard.type('20000');
  await pickFiles(page, 'Take photo', { 'roofer.jpg': aPicture() });
  await expect(page.getByText('Attached when you save')).toBeVisible();
  await getButton(page, 'Save').click();

  await expect(getFigure(page, 'Adjusted basis')).toHaveText('$428,000');
  await expect(page.getByRole('button', { name: /^New roof.*1 document/ })).toBeVisible();
});

test('a draft survives a reload', async ({ page, openHome }) => {
  await openHome(aHome());
  await clickButtons(page, 'Add expense');
  await fillFields(page, { Amount: '3,200', Date: '2012', Title: 'Back deck' });
  await expect.poll(() => readStoredText(page)).toContain('Back deck');

  await page.reload();
  await clickButtons(page, 'Save');

  await expect(getFigure(page, 'Adjusted basis')).toHaveText('$411,200');
});

test('Cancel asks before it discards a draft', async ({ page, openHome }) => {
  await openHome(aHome());
  await clickButtons(page, 'Add expense');
  await fillFields(page, { Title: 'Back deck' });
  await clickButtons(page, 'Cancel');
  await expectAccessible(page);
  await clickButtons(page, 'Keep editing');
  await expect(getField(page, 'Title')).toHaveValue('Back deck');
});

test('contractor completions and Save stay visible above a small phone’s keyboard', async ({ page, openHome }) => {
  await openHome(aHome({ expenses: [anExpense({ contractor: 'Summit Roofing' })] }), { path: '/expenses/new' });
  await resizeViewport(page, VIEWPORT_ABOVE_KEYBOARD);
  await getField(page, 'Contractor').evaluate((input) => input.scrollIntoView({ block: 'end' }));

  await fillFields(page, { Contractor: 'sum' });

  await expect(getButton(page, 'Summit Roofing')).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, 'Save')).toBeInViewport({ ratio: 1 });
});

test('the editor is accessible with every field and an error shown', async ({ page, openHome }) => {
  await openHome(aHome(), { path: '/expenses/new' });
  await clickButtons(page, /More details/);
  await fillFields(page, { Title: 'New roof after hail', Amount: '25,000', Date: '2009' });

  await expect(page.getByRole('alert')).toContainText('before the purchase date');
  await expectAccessible(page);
});

test('the helper keeps keyboard focus from its first question to its result', async ({ page, openHome }) => {
  await openHome(aHome(), { path: '/expenses/new' });
  await clickButtons(page, 'Help me decide');
  await expectAccessible(page);

  await getButton(page, 'No').focus();
  for (const questionNumber of [1, 2, 3, 4, 5]) {
    await expect(page.getByRole('heading', { name: `Question ${questionNumber} of 5` })).toBeVisible();
    await page.keyboard.press('Enter');
  }

  await expect(getButton(page, 'Apply')).toBeFocused();
  await expectAccessible(page);
});

test('a second roof replaces the first in the basis', async ({ page, openHome }) => {
  await openHome(aHomeWithRoof(), { path: '/expenses/new' });
  await fillFields(page, { Title: 'Re-roof', Amount: '25,000', Date: 'April 2025' });
  await clickButtons(page, 'Save');
  await expect(page.getByRole('checkbox', { name: /^New roof, \$20,000/ })).toBeChecked();
  await expectAccessible(page);

  await clickButtons(page, 'Yes, replaced');

  await expect(getFigure(page, 'Adjusted basis')).toHaveText('$433,000');
});

test('a project gathers a payment, a return and a contract under one total', async ({ page, openHome }) => {
  await openHome(aHome(), { path: '/projects' });
  await clickButtons(page, 'New project');
  await fillFields(page, { 'Project name': 'Kitchen remodel' });
  await expectAccessible(page);
  await clickButtons(page, 'Save', 'Add expense');
  await fillFields(page, { Title: 'Deposit', Amount: '10,000', Date: '2015' });
  await clickButtons(page, 'Save and add another');
  await expect(page.getByText('Saved “Deposit”.')).toBeVisible();
  await expect(getField(page, 'Title')).toBeFocused();
  await fillFields(page, { Title: 'Tile return', Amount: '250.50' });
  await clickButtons(page, 'Yes, subtract it', 'Save');

  await expect(page.getByRole('group', { name: 'Project total' })).toContainText('$9,749.50');
  await pickFiles(page, 'Pick PDF', { 'Contract.pdf': await aPdf(['Contract']) });
  await expect(page.getByRole('button', { name: /^Contract/ })).toBeVisible();
  await expectAccessible(page);
});

test('a project is renamed', async ({ page, openHome }) => {
  const project = aProject({ name: 'Kitchen' });
  await openHome(aHome({ projects: [project] }), { path: `/projects/${project.id}` });
  await clickButtons(page, 'Edit');
  await fillFields(page, { 'Project name': 'Kitchen and pantry' });
  await expectAccessible(page);

  await clickButtons(page, 'Save');

  await expect(page.getByRole('heading', { name: 'Kitchen and pantry' })).toBeVisible();
});

test('a whole project is marked replaced', async ({ page, openHome }) => {
  const project = aProject({ name: 'Kitchen remodel' });
  const expenses = ['Deposit', 'Balance'].map((title) => anExpense({ title, projectId: project.id }));
  await openHome(aHome({ projects: [project], expenses }), { path: '/projects' });
  await expect(page.getByRole('button', { name: /^Kitchen remodel/ })).toBeVisible();
  await expectAccessible(page);

  await clickButtons(page, /^Kitchen remodel/, /Mark the whole job replaced/);
  await fillFields(page, { 'Replaced on': '2024' });
  await expectAccessible(page);
  await clickButtons(page, 'Mark replaced');

  await expect(page.getByRole('button', { name: /Replaced, not counted/ })).toHaveCount(2);
});

test('a pile of photos and PDFs becomes expenses, one receipt at a time', async ({ page, openHome }) => {
  await openHome(aHome(), { path: '/receipts' });
  await pickFiles(page, 'Pick photo', { 'fence.jpg': aPicture(), 'groceries.jpg': aPicture(200, 400) });
  await expect(page.getByRole('heading', { name: '2 receipts waiting' })).toBeVisible();
  await pickFiles(page, 'Pick PDF', { 'furnace.pdf': await aPdf(['Invoice']) });
  await expect(page.getByRole('heading', { name: '3 receipts waiting' })).toBeVisible();
  await expectAccessible(page);

  await clickButtons(page, 'Go through the pile');
  await expect(page.getByRole('img', { name: 'fence' })).toBeInViewport();
  await fillFields(page, { Title: 'Fence', Amount: '3,200', Date: '2014' });
  await expectAccessible(page);
  await clickButtons(page, 'Save and next');
  await expect(page.getByText('1 more to go')).toBeVisible();
  await page.reload();
  await clickButtons(page, 'Skip');
  await expect(page.getByText('The last one')).toBeVisible();
  await fillFields(page, { Title: 'Furnace', Amount: '4,150', Date: 'June 2016' });
  await clickButtons(page, 'Save');

  await expect(page.getByRole('heading', { name: '1 receipt waiting' })).toBeVisible();
  await clickButtons(page, 'Back');
  await expect(getFigure(page, 'Adjusted basis')).toHaveText('$415,350');
});
