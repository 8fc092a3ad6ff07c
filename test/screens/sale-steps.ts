import { act, fireEvent, screen, within } from 'expo-router/testing-library';

import { press, type } from '../support/render-app';

export const TWO_OF_FIVE = /2 of the last 5 years/;

export const result = () => screen.getByLabelText('Estimated taxable gain');

export function expectTaxable(amount: string) {
  expect(within(result()).getAllByText(/^(\$|—)/)[0]).toHaveTextContent(amount);
}

export async function answer(question: RegExp, reply = 'Yes') {
  const radio = within(await screen.findByLabelText(question)).getByText(reply);
  await act(async () => fireEvent.press(radio));
}

export async function choose(select: string, option: RegExp) {
  await press(new RegExp(`^${select}`));
  await press(option, 'radio');
}

export async function enterPrice(price = '800,000') {
  await type('Sale price', price);
  await type('Sale date', '6/30/2025');
  await type('Agent commission', '40,000');
}

export async function enterTimeAway(reason: RegExp, from: string, until = '') {
  await answer(/ever rented out/);
  await choose('What happened', reason);
  await type('From', from);
  await type('Until', until);
}
