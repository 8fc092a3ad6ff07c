import { screen } from 'expo-router/testing-library';

import { NO_ANSWERS } from '../../../src/core/classification/helper';
import { aHome, anExpense } from '../../support/records';
import { press } from '../../support/render-app';
import { fillIn, openAt } from './open-editor';

describe('the helper', () => {
  const answer = async (...answers: string[]) => {
    for (const each of answers) await press(each);
  };

  test('asks one question at a time, goes back, and applies its result with the answers', async () => {
    const app = await openAt('/expenses/new');
    await fillIn({ Title: 'Bob’s visit', Amount: '500' });
    await press('Help me decide');
    expect(screen.getByText(/does not give tax advice/)).toBeOnTheScreen();
    await answer('Yes');
    expect(screen.getByText('Question 4 of 5')).toBeOnTheScreen();
    await answer('Back', 'No', 'No', 'No', 'Yes', 'No', 'Apply');
    expect(screen.getByText('Repair, not counted')).toBeOnTheScreen();
    await press('Save');
    expect(app.expenses()).toMatchObject([
      { classification: 'repair', helperAnswers: { addsValue: false, restoresCondition: true, partOfRemodel: false } },
    ]);
  });

  test('leads with Improvement for storm damage that the title does not mention', async () => {
    const app = await openAt('/expenses/new');
    await fillIn({ Title: 'Roof repair', Amount: '500' });
    await answer('Help me decide', 'No', 'No', 'No', 'Yes', 'No');
    await press(/storm, fire or flood/, 'checkbox');
    await press('Use Improvement');
    await press('Save');
    expect(app.expenses()).toMatchObject([{ classification: 'improvement', helperAnswers: { repairsCasualty: true } }]);
  });

  test('a reopened casualty repair shows the casualty guidance, and no conflict with its title', async () => {
    const expense = anExpense({ title: 'Roof repair', helperAnswers: { ...NO_ANSWERS, repairsCasualty: true } });
    await openAt(`/expenses/${expense.id}`, aHome({ expenses: [expense] }));
    expect(screen.getByText(/The IRS counts repairing storm, fire or flood damage/)).toBeOnTheScreen();
    expect(screen.queryByText('Usually does not count')).toBeNull();
  });

  test('a casualty repair asks about insurance, whatever its title', async () => {
    const expense = anExpense({ title: 'Bob’s visit', helperAnswers: { ...NO_ANSWERS, repairsCasualty: true } });
    await openAt(`/expenses/${expense.id}`, aHome({ expenses: [expense] }));
    expect(screen.getByText('Did insurance pay for any of it?')).toBeOnTheScreen();
  });

  test.each([
    ['Use Improvement', 'Improvement'],
    ['Apply Repair', 'Repair'],
  ])('says that a whole new roof is no repair, and leaves the choice: %s', async (choice, classification) => {
    await openAt('/expenses/new?title=New%20roof');
    await answer('Help me decide', 'No', 'Yes', 'Yes', 'No');
    expect(screen.getByText('The IRS’s rules point to Improvement')).toBeOnTheScreen();
    await press(choice);
    expect(screen.getByRole('radio', { name: classification })).toBeChecked();
  });
});
