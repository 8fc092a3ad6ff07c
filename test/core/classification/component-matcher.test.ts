import { ALL_SUBJECTS } from '../../../src/core/classification/catalog/all-subjects';
import { createComponentMatcher } from '../../../src/core/classification/component-matcher';
import { suggestForTitle } from '../../../src/core/classification/suggest';
import { readLabelledTitles } from '../../support/labelled-titles';

test('the keyword search skips no title that a full parse would match', () => {
  const titles = readLabelledTitles('expense-titles').map(({ title }) => title);
  for (const component of new Set(ALL_SUBJECTS.flatMap(({ components = [] }) => components))) {
    const expected = titles.filter((title) => suggestForTitle(title)?.components.includes(component));
    expect(titles.filter(createComponentMatcher([component]))).toEqual(expected);
  }
});
