import { act, fireEvent, screen } from 'expo-router/testing-library';

import {
  aDocument,
  aHome,
  aHomeWithRoof,
  anAdjustment,
  anExpense,
  aSaleEstimate,
  dollars,
} from '../../support/records';
import { press, renderApp, type } from '../../support/render-app';
import { pickedPhoto } from '../../support/stand-in-pickers';
import { fillIn, openAt } from './open-editor';

const ROOF = { Title: 'New roof', Amount: '20,000', Date: '5/10/2018' };
const saveButton = () => screen.getByRole('button', { name: 'Save' });

describe('a new expense', () => {
  test('takes its category and classification from the title until the owner chooses', async () => {
    const app = await openAt('/expenses/new');
    await type('Title', 'Roof repair');
    expect(screen.getByRole('button', { name: 'Category: Roofing' })).toBeOnTheScreen();
    expect(screen.getByText('Repair, not counted')).toBeOnTheScreen();
    await fillIn(ROOF);
    expect(screen.getByRole('radio', { name: 'Improvement' })).toBeChecked();
    expect(screen.getByText(/The IRS lists a new roof/)).toBeOnTheScreen();
    expect(screen.getByText(/IRS Publication 523/)).toBeOnTheScreen();

    await press('Unsure', 'radio');
    await fillIn({ Title: 'Furnace', Contractor: 'Hearth & Air', Notes: 'Paid by check' });
    await press('Save');
    expect(app.expenses()).toMatchObject([
      {
        title: 'Furnace',
        date: '2018-05-10',
        category: 'hvac',
        classification: 'unsure',
        contractor: 'Hearth & Air',
        notes: 'Paid by check',
      },
    ]);
    expect(app.pathname()).toBe(app.address);
    expect(app.device.account.unsentWork().draftCount).toBe(0);
  });

  test('cannot be saved until it is right, and says why', async () => {
    await openAt('/expenses/new');
    expect(screen.getByText(/Enter a title/)).toBeOnTheScreen();
    expect(saveButton()).toBeDisabled();
    await fillIn({ ...ROOF, Date: '6/1/10' });
    expect(screen.getByText('The date cannot be before the purchase date, Jun 15, 2010.')).toBeOnTheScreen();
    expect(saveButton()).toBeDisabled();
    await type('Date', '2010');
    expect(saveButton()).toBeEnabled();
  });

  test('is saved once when Save is tapped twice', async () => {
    const app = await openAt('/expenses/new');
    await fillIn(ROOF);
    await press(/More details/);
    await press('Project: None');
    await press('A new project', 'radio');
    await type('Project name', 'Roof');
    const save = saveButton();
    await act(async () => [fireEvent.press(save), fireEvent.press(save)]);
    expect(app.device.home().projects).toHaveLength(1);
    expect(app.expenses()).toMatchObject([{ projectId: app.device.home().projects[0]!.id }]);
  });

  test('keeps its text when the save fails', async () => {
    const app = await openAt('/expenses/new');
    await fillIn(ROOF);
    app.device.services.setStorageFull(true);
    await press('Save');
    expect(screen.getByText(/storage/i)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('New roof');
    expect(app.expenses()).toEqual([]);
    app.device.services.setStorageFull(false);
    await press('Save');
    expect(app.basisDollars()).toBe(428_000);
  });

  test('survives the app being killed, with its photo and choices', async () => {
    const killed = await openAt('/expenses/new');
    await fillIn(ROOF);
    killed.pickers.willPick(pickedPhoto('roofer.jpg'));
    await press('Take photo');
    await screen.findByText('roofer');
    await press('Unsure', 'radio');
    await killed.kill();

    const { device } = await renderApp(`${killed.address}/expenses/new`, { services: killed.device.services });
    expect(screen.getByText(/Here is what you had typed/)).toBeOnTheScreen();
    await press('Save');
    const { expenses, documents } = device.home();
    expect(expenses).toMatchObject([{ title: 'New roof', amountCents: dollars(20_000), classification: 'unsure' }]);
    expect(documents).toMatchObject([{ name: 'roofer', expenseId: expenses[0]!.id }]);
    expect(await device.account.files.read(documents[0]!)).toMatchObject({ ok: true });
  });

  test('shows its effect on the basis before it is saved', async () => {
    await openAt('/expenses/new');
    await fillIn(ROOF);
    expect(screen.getByText('Basis +$20,000')).toBeOnTheScreen();
  });

  test('asks for the month when its year straddles a sale', async () => {
    await openAt('/expenses/new', aHome({ saleEstimates: [aSaleEstimate({ saleDate: '2024-06-01' })] }));
    await fillIn({ ...ROOF, Date: '2024' });
    expect(screen.getByText(/^Was this before or after the sale on Jun 1, 2024\? Add the month/)).toBeOnTheScreen();
    expect(saveButton()).toBeDisabled();
  });

  test('is confirmed in the form after “Save and add another”', async () => {
    await openAt('/expenses/new');
    await fillIn(ROOF);
    await press('Save and add another');
    expect(screen.getByText('Saved “New roof”.')).toBeOnTheScreen();
  });

  test('replaces only the checked one of several earlier floors', async () => {
    const expenses = ['Bedroom carpet', 'Den carpet'].map((title) => anExpense({ title, date: '2012' }));
    const app = await openAt('/expenses/new', aHome({ expenses }));
    await fillIn({ Title: 'Hardwood floors', Amount: '5,000', Date: '2020' });
    await press('Save');
    await press(/Den carpet/, 'checkbox');
    await press('Yes, replaced');
    expect(app.expenses().filter(({ replacedDate }) => replacedDate !== null)).toMatchObject([{ title: 'Den carpet' }]);
  });

  test('asks about insurance when a repair is classified as an improvement', async () => {
    await openAt('/expenses/new?title=Roof%20repair');
    await press('Improvement', 'radio');
    expect(screen.getByText('Did insurance pay for any of it?')).toBeOnTheScreen();
  });

  test('asks before it is thrown away', async () => {
    const app = await openAt('');
    await press('Add expense');
    await type('Title', 'Deck');
    await press('Cancel');
    await press('Keep editing');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Deck');
    await press('Cancel');
    await press('Discard');
    expect(app.pathname()).toBe(app.address);
    expect(app.device.account.unsentWork()).toEqual({ changeCount: 0, fileCount: 0, draftCount: 0 });
  });

  test('“Save and add another” keeps the date, and the contractor completes', async () => {
    const app = await openAt('/expenses/new');
    await fillIn({ ...ROOF, Contractor: 'Summit Roofing' });
    await press('Save and add another');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
    await fillIn({ Title: 'Faucet fix', Amount: '500', Contractor: 'sum' });
    await press('Summit Roofing');
    await press('Save');
    expect(
      app
        .expenses()
        .map(({ title, date, contractor }) => [title, date, contractor])
        .sort(),
    ).toEqual([
      ['Faucet fix', '2018-05-10', 'Summit Roofing'],
      ['New roof', '2018-05-10', 'Summit Roofing'],
    ]);
    expect(app.basisDollars()).toBe(428_000);
  });

  test('can be an estimated refund, which lowers the basis', async () => {
    const app = await openAt('/expenses/new', aHomeWithRoof());
    expect(screen.queryByRole('checkbox')).toBeNull();
    await fillIn({ Title: 'New roof refund', Amount: '300', Date: '2018' });
    await press('Yes, subtract it');
    await press(/More details/);
    await press(/This is an estimate/, 'checkbox');
    await press('Save');
    expect(app.expenses()).toContainEqual(
      expect.objectContaining({ amountCents: 30_000, moneyBack: true, estimated: true }),
    );
    expect(app.basisDollars()).toBe(427_700);
  });

  test('warns when own labor is marked as an improvement', async () => {
    const app = await openAt('/expenses/new');
    await fillIn({ Title: 'My labor', Amount: '5000' });
    await press('Improvement', 'radio');
    expect(screen.getByText(/does not count your own labor/)).toBeOnTheScreen();
    await press('Change to Repair');
    await press('Save');
    expect(app.basisDollars()).toBe(408_000);
  });

  test.each([
    ['Yes, replaced', 433_000, '2025-04'],
    ['No, still there', 453_000, null],
  ])('for a second roof asks about the first: %s', async (answer, basis, replacedDate) => {
    const app = await openAt('/expenses/new', aHomeWithRoof());
    await fillIn({ Title: 'Re-roof', Amount: '25,000', Date: 'April 2025' });
    await press('Save');
    expect(screen.getByRole('checkbox', { name: /New roof, \$20,000/ })).toBeChecked();
    await press(answer);
    expect(app.expenses().find(({ title }) => title === 'New roof')).toMatchObject({ replacedDate });
    expect(app.basisDollars()).toBe(basis);
  });

  test.each([
    ['Solar panels', 'Record the credit', '9,000', 'energy_credit', 429_000],
    ['Storm damage repair', 'Record the payout', '22,000', 'insurance_payout', 416_000],
  ])('for “%s” offers up front: %s', async (title, offer, amount, kind, basis) => {
    const app = await openAt('/expenses/new');
    await fillIn({ Title: title, Amount: '30,000', Date: '2022' });
    await press(offer);
    expect(app.pathname()).toBe(`${app.address}/adjustments/new`);
    await fillIn({ Amount: amount, Date: '2023' });
    await press('Save');
    expect(app.device.home().adjustments).toMatchObject([{ kind, expenseId: app.expenses()[0]!.id }]);
    expect(app.basisDollars()).toBe(basis);
  });
});

describe('a saved expense', () => {
  const roof = anExpense();
  const openRoof = (rows = {}) => openAt(`/expenses/${roof.id}`, aHome({ expenses: [roof], ...rows }));

  test('is not written again when nothing changed', async () => {
    const app = await openRoof();
    await press('Save');
    expect(app.pathname()).toBe(app.address);
    expect(app.device.status().pendingChangeCount).toBe(0);
  });

  test('takes its credit out of the basis with it when marked replaced', async () => {
    const app = await openRoof({ adjustments: [anAdjustment({ expenseId: roof.id })] });
    expect(screen.getByRole('button', { name: /Energy credit or rebate/ })).toBeOnTheScreen();
    await press(/Since replaced or removed/, 'checkbox');
    expect(saveButton()).toBeDisabled();
    await type('Replaced on', '2024');
    await press('Save');
    expect(app.expenses()).toMatchObject([{ id: roof.id, replacedDate: '2024', replaces: roof.changeId }]);
    expect(app.basisDollars()).toBe(408_000);
  });

  test('stays open, and can still be saved, when it is deleted elsewhere', async () => {
    const app = await openRoof();
    await type('Amount', '21,000');
    await act(() => app.device.save({ table: 'expenses', row: { ...app.expenses()[0]!, deleted: true } }));
    await press('Save');
    expect(app.basisDollars()).toBe(429_000);
  });

  test.each([
    ['Keep documents', ['Invoice', 'Warranty']],
    ['Delete documents', ['Warranty']],
  ])('is deleted with “%s”, sparing one that arrived after the question', async (choice, left) => {
    const app = await openRoof({ documents: [aDocument({ name: 'Invoice', expenseId: roof.id })] });
    await press('Delete');
    const late = aDocument({ name: 'Warranty', expenseId: roof.id, propertyId: app.device.home().property.id });
    await act(() => app.device.save({ table: 'documents', row: late }));
    await press(choice);
    expect(app.expenses()).toEqual([]);
    expect(
      app.device
        .home()
        .documents.map(({ name }) => name)
        .sort(),
    ).toEqual(left);
    expect(app.pathname()).toBe(app.address);
  });

  test('that does not exist is not found', async () => {
    await openAt(`/expenses/${roof.id}`);
    expect(screen.getByText('There is nothing here')).toBeOnTheScreen();
  });
});
