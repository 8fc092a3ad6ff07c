import { ALL_SUBJECTS } from './catalog/all-subjects';
import { suggestForTitle } from './suggest';

/** Returns a predicate for titles that install any of `components`. It is run on every expense of a home. */
export function createComponentMatcher(components: readonly string[]): (title: string) => boolean {
  const hasOverlap = (others: readonly string[] = []): boolean => others.some((other) => components.includes(other));
  const keywords = ALL_SUBJECTS.filter((subject) => hasOverlap(subject.components))
    .flatMap(({ words }) => words.split(/,\s+/))
    .map(getLongestWord);
  const keywordPattern = new RegExp(keywords.join('|'), 'i');
  // The keyword search skips the parse for most titles. Punctuation is removed for spellings like "A/C" and "re-pipe".
  return (title) => keywordPattern.test(title.replace(/\W/g, '')) && hasOverlap(suggestForTitle(title)?.components);
}

function getLongestWord(name: string): string {
  return name.split(' ').reduce((longest, word) => (word.length > longest.length ? word : longest));
}
