import { DELETED_CONTENT, Oracle } from './oracle';

const createVersion = (content: string) => ({ rowId: 'roof', changeId: `id of ${content}`, content });
const ORIGINAL = createVersion('original');
const EDITED = createVersion('edited');
const DELETED = createVersion(DELETED_CONTENT);

function recordConcurrentEditAndDelete() {
  const oracle = new Oracle();
  oracle.recordCreation('roof', 'home', ORIGINAL.content);
  oracle.recordEdit(ORIGINAL, EDITED.content);
  oracle.recordEdit(ORIGINAL, DELETED.content);
  return oracle;
}

test('the oracle accepts either winner when the loser is offered', () => {
  expect(recordConcurrentEditAndDelete().findViolations([EDITED], [DELETED])).toEqual([]);
  expect(recordConcurrentEditAndDelete().findViolations([DELETED], [EDITED])).toEqual([]);
});

test('the oracle detects a loser that is not offered', () => {
  const violations = recordConcurrentEditAndDelete().findViolations([DELETED], []);
  expect(violations).toMatchObject([{ detail: 'row roof lost "edited"' }]);
});

test('the oracle detects a replaced version that is current again', () => {
  const violations = recordConcurrentEditAndDelete().findViolations([ORIGINAL], [EDITED, DELETED]);
  expect(violations).toMatchObject([{ detail: 'row roof reverted to "original"' }]);
});

test('the oracle detects a row that survives the permanent deletion of its property', () => {
  const oracle = recordConcurrentEditAndDelete();
  oracle.recordPermanentDeletion('home');
  expect(oracle.findViolations([], [])).toEqual([]);
  expect(oracle.findViolations([EDITED], [])).toHaveLength(1);
});
