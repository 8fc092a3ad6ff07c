import * as z from 'zod';

/** The owner's answers to the questions that take a sale beyond the plain case. */
export const saleCircumstancesSchema = z.strictObject({});

export type SaleCircumstances = z.infer<typeof saleCircumstancesSchema>;

export const PLAIN_CIRCUMSTANCES: SaleCircumstances = {};
