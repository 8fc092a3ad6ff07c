// Runs published examples through the functions that the screens call. docs/tax-rules.md describes the file.
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import * as z from 'zod';

import { exampleFigures, type ExampleFigures } from './tax-examples/example-figures';
import { factsSchema } from './tax-examples/facts';

const fileSchema = z.array(z.object({ id: z.string(), facts: z.record(z.string(), z.unknown()) }));

function main(path: string | undefined): void {
  if (path === undefined) throw new Error('Name a file: npm run -s tax-examples -- FILE');
  const text = new TextDecoder().decode(readFileSync(resolve(process.env.INIT_CWD ?? '.', path)));
  const examples = fileSchema.parse(JSON.parse(text, (_name, value: unknown) => value ?? undefined));
  const figures = examples.map(({ id, facts }) => [id, figuresOrComplaint(id, facts)]);
  console.log(JSON.stringify(Object.fromEntries(figures), null, 2));
}

function figuresOrComplaint(id: string, facts: Record<string, unknown>): ExampleFigures {
  const unknown = Object.keys(facts).filter((name) => !(name in factsSchema.shape));
  if (unknown.length > 0) console.error(`${id}: worked out without the unknown facts ${unknown.join(', ')}`);
  try {
    return exampleFigures(factsSchema.parse(facts));
  } catch (error) {
    complain(id, error);
    return {};
  }
}

function complain(subject: string, error: unknown): void {
  console.error(`${subject}: ${error instanceof z.ZodError ? z.prettifyError(error) : (error as Error).message}`);
  process.exitCode = 1;
}

try {
  main(process.argv[2]);
} catch (error) {
  complain('tax-examples', error);
}
