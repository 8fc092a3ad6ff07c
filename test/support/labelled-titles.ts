import { readFileSync } from 'node:fs';

/**
 * Reads a fixture of model-written, model-labelled titles. Blank labels mean that the title is unrelated to a home.
 * `field` is "payee" for a bank export's merchant column.
 */
export function readLabelledTitles(fixtureName: string) {
  const lines = readFileSync(`test/fixtures/${fixtureName}.tsv`, 'utf8').split(/\r?\n/).slice(1).filter(Boolean);
  return lines.map((line) => {
    const [title = '', classification, category, field] = line.split('\t');
    return { title, classification: classification || undefined, category: category || undefined, field };
  });
}
