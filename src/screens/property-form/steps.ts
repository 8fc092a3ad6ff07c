import type { ComponentType } from 'react';

import type { PropertyForm } from '../../core/property/property-form';
import { ClosingCostsPart, HomePart, TaxesPart, type PartProps } from './form-parts';
import { PurchasePart } from './purchase-part';

interface Step {
  part: keyof PropertyForm;
  title: string;
  introduction: string;
  Fields: ComponentType<PartProps>;
}

/** The wizard shows these one at a time, and the editor all together. */
export const STEPS: readonly Step[] = [
  {
    part: 'home',
    title: 'Your home',
    introduction: 'This takes about two minutes, and you can change any answer later.',
    Fields: HomePart,
  },
  {
    part: 'purchase',
    title: 'The purchase',
    introduction: 'Your basis is what the home has cost you, for tax purposes. It starts here.',
    Fields: PurchasePart,
  },
  {
    part: 'closingCosts',
    title: 'Closing costs',
    introduction:
      'Enter what you paid when the home became yours, from the closing statement. Leave blank any that you did not pay or cannot find yet.',
    Fields: ClosingCostsPart,
  },
  {
    part: 'taxes',
    title: 'Your taxes',
    introduction: 'These decide how much of a gain can be free of tax when you sell.',
    Fields: TaxesPart,
  },
];
