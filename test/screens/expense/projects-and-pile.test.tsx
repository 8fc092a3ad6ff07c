import { screen } from 'expo-router/testing-library';

import { aDocument, aHome, anExpense, aProject, dollars } from '../../support/records';
import { press, type } from '../../support/render-app';
import { pickedPdf, pickedPhoto } from '../../support/stand-in-pickers';
import { fillIn, openAt } from './open-editor';

describe('a project', () => {
  const kitchen = aProject({ name: 'Kitchen remodel' });
  const projectId = kitchen.id;
  const home = aHome({
    projects: [kitchen],
    expenses: [
      anExpense({ title: 'Deposit', projectId, amountCents: dollars(10_000) }),
      anExpense({ title: 'Tile return', projectId, amountCents: dollars(250), moneyBack: true }),
      anExpense({ title: 'Cabinets', amountCents: dollars(5_000) }),
    ],
    documents: [aDocument({ name: 'Contract', projectId })],
  });

  test('is made, and gathers its expenses and its contract', async () => {
    const app = await openAt('/projects');
    await press('New project');
    await type('Project name', 'Bathroom remodel');
    await press('Save');
    await press('Add expense');
    await fillIn({ Title: 'Painting', Amount: '4,000' });
    await press('Save');
    app.pickers.willPick(pickedPdf('Contract.pdf'));
    await press('Pick PDF');
    await screen.findByText('Contract');

    const { projects, expenses, documents } = app.device.home();
    expect(expenses).toMatchObject([{ projectId: projects[0]!.id, category: 'bath', classification: 'improvement' }]);
    expect(documents).toMatchObject([{ projectId: projects[0]!.id }]);
    expect(screen.getByLabelText('Project total')).toHaveTextContent(/^Project total\$4,000/);
  });

  test('takes in a saved expense and a new name', async () => {
    const app = await openAt('/projects', home);
    await press(/\$9,750/);
    await press('Bring in a saved expense');
    await press(/Cabinets/, 'radio');
    expect(screen.getByLabelText('Project total')).toHaveTextContent(/^Project total\$14,750/);
    await press('Edit');
    await type('Project name', 'First kitchen');
    await press('Save');
    expect(app.device.home().projects).toMatchObject([{ id: projectId, name: 'First kitchen' }]);
  });

  test('leaves the basis as a whole when replaced, and can be put back', async () => {
    const app = await openAt(`/projects/${projectId}`, home);
    await press(/Mark the whole job replaced/);
    await type('Replaced on', '2015');
    await press('Mark replaced');
    expect(screen.getByText(/before the date of the work/)).toBeOnTheScreen();
    await type('Replaced on', '2024');
    await press('Mark replaced');
    expect(app.basisDollars()).toBe(413_000);
    await press(/still in place/);
    await press('Count it again');
    expect(app.basisDollars()).toBe(422_750);
  });

  test('is deleted without its expenses or documents', async () => {
    const app = await openAt(`/projects/${projectId}`, home);
    await press('Delete project');
    await press('Delete');
    expect(screen.getByText('No projects yet')).toBeOnTheScreen();
    expect(app.expenses().map((expense) => expense.projectId)).toEqual([null, null, null]);
    expect(app.device.home().documents).toMatchObject([{ name: 'Contract', projectId: null }]);
    expect(app.basisDollars()).toBe(422_750);
  });
});

describe('the receipt pile', () => {
  test('saves the files at once, then makes an expense of each, adds it to one, or skips it', async () => {
    const app = await openAt(
      '/receipts',
      aHome({ documents: [aDocument({ name: 'Closing', closingStatement: true })] }),
    );
    expect(screen.getByText('No receipts are waiting')).toBeOnTheScreen();
    app.pickers.willPick(...['a', 'b', 'c'].map((name) => pickedPhoto(`${name}.jpg`)));
    await press('Pick photo');
    await screen.findByText('3 receipts waiting');
    expect(app.device.home().documents).toHaveLength(4);

    await press('Go through the pile');
    expect(screen.getByText('2 more to go')).toBeOnTheScreen();
    expect(screen.getByLabelText('Date')).toHaveDisplayValue('');
    await fillIn({ Title: 'Fence', Amount: '3,200', Date: '2014' });
    await press('Save and next');
    await press('Attach to a saved expense');
    await press(/Fence/, 'radio');
    expect(screen.getByText('The last one')).toBeOnTheScreen();
    await press('Skip');

    expect(screen.getByText('1 receipt waiting')).toBeOnTheScreen();
    expect(app.device.home().documents.filter(({ expenseId }) => expenseId === app.expenses()[0]!.id)).toHaveLength(2);
    expect(app.basisDollars()).toBe(411_200);
  });

  test('asks before Skip throws typing away', async () => {
    await openAt('/receipts', aHome({ documents: [aDocument(), aDocument()] }));
    await press('Go through the pile');
    await type('Title', 'Fence');
    await press('Skip');
    await press('Discard');
    expect(screen.getByText('The last one')).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
  });

  test('attaches a second page along with the receipt', async () => {
    const [roof, receipt] = [anExpense(), aDocument()];
    const app = await openAt(`/receipts/${receipt.id}`, aHome({ expenses: [roof], documents: [receipt] }));
    app.pickers.willPick(pickedPhoto('page two.jpg'));
    await press('Take photo');
    await screen.findByText('page two');
    await press('Attach to a saved expense');
    await press(/New roof/, 'radio');
    expect(app.device.home().documents.map(({ expenseId }) => expenseId)).toEqual([roof.id, roof.id]);
  });

  test('does not add a 21st document to an expense', async () => {
    const [roof, receipt] = [anExpense(), aDocument()];
    const twenty = Array.from({ length: 20 }, () => aDocument({ expenseId: roof.id }));
    const app = await openAt(`/receipts/${receipt.id}`, aHome({ expenses: [roof], documents: [receipt, ...twenty] }));
    await press('Attach to a saved expense');
    await press(/New roof/, 'radio');
    expect(screen.getByText(/already has 20 documents/)).toBeOnTheScreen();
    expect(app.device.status().pendingChangeCount).toBe(0);
  });
});
