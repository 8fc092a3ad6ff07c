// Runs published examples through the functions that the screens call. docs/tax-rules.md describes the file format.
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import * as z from 'zod';

import { calculateFigures, type ExampleFigures } from './tax-examples/example-figures';
import { factsSchema, listUnknownFacts } from './tax-examples/facts';

const idSchema = z.object({ id: z.union([z.string(), z.number()]) });
const entrySchema = idSchema.extend({ facts: z.record(z.string(), z.unknown()) });

function main(filePath: string | undefined): void {
  if (filePath === undefined) throw new Error('Missing argument. Usage: npm run -s tax-examples -- FILE');
  const text = new TextDecoder().decode(readFileSync(resolve(process.env.INIT_CWD ?? '.', filePath)));
  // The reviver makes a null fact equivalent to an omitted one.
  const entries = z.array(z.unknown()).parse(JSON.parse(text, (_key, value: unknown) => value ?? undefined));
  console.log(JSON.stringify(Object.fromEntries(entries.map(evaluateEntry)), null, 2));
}

/** An invalid entry yields `{ error }` in place of its figures, and does not affect the other entries. */
function evaluateEntry(entry: unknown, index: number): [id: string, figures: ExampleFigures] {
  const id = String(idSchema.safeParse(entry).data?.id ?? `entry at index ${index}`);
  try {
    const { facts } = entrySchema.parse(entry);
    const unknownFacts = listUnknownFacts(facts);
    if (unknownFacts.length > 0) console.error(`${id}: ignored unknown facts: ${unknownFacts.join(', ')}`);
    return [id, calculateFigures(factsSchema.parse(facts))];
  } catch (error) {
    const message = formatError(error);
    console.error(`${id}: ${message}`);
    return [id, { error: message }];
  }
}

function formatError(error: unknown): string {
  return error instanceof z.ZodError ? z.prettifyError(error) : (error as Error).message;
}

try {
  main(process.argv[2]);
} catch (error) {
  console.error(`tax-examples: ${formatError(error)}`);
  process.exitCode = 1;
}
