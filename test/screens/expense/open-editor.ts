import { adjustedBasis } from '../../../src/core/basis/adjusted-basis';
import { aHome } from '../../support/records';
import { renderApp, type } from '../../support/render-app';

/** Opens a screen of that home. */
export async function openAt(path: string, home = aHome()) {
  const address = `/homes/${home.property.id}`;
  const app = await renderApp(address + path, { homes: [home] });
  return {
    ...app,
    address,
    expenses: () => app.device.home().expenses,
    basisDollars: () => adjustedBasis(app.device.home()).adjustedBasisCents / 100,
  };
}

export async function fillIn(fields: Record<string, string>) {
  for (const [label, text] of Object.entries(fields)) await type(label, text);
}
