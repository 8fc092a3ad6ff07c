import {
  HELPER_QUESTIONS,
  helperResult,
  nextHelperQuestion,
  NO_ANSWERS,
} from '../../../src/core/classification/helper';
import { canBeCasualty, getSecondOpinion } from '../../../src/core/classification/second-opinion';

/** Goes through the helper with a letter for each of the five questions, as in "ynnyn". */
function answering(letters: string) {
  let answers = NO_ANSWERS;
  const asked: number[] = [];
  for (let question; (question = nextHelperQuestion(answers));) {
    asked.push(question.number);
    answers = { ...answers, [question.key]: letters[question.number - 1] === 'y' };
  }
  return { answers, asked };
}

const SOME_BENEFIT = ['ynn', 'nyn', 'nny', 'yyn', 'yny', 'nyy', 'yyy'];

describe('all 32 sets of answers', () => {
  const resultOf = (letters: string) => helperResult(answering(letters).answers).classification;

  test.each([...SOME_BENEFIT, 'nnn'])('a fix outside a remodel is a Repair after %s', (first) => {
    expect(resultOf(`${first}yn`)).toBe('repair');
  });

  test.each(SOME_BENEFIT)('anything else is an Improvement after %s', (first) => {
    expect(['nn', 'ny', 'yy'].map((last) => resultOf(first + last))).toEqual(Array(3).fill('improvement'));
  });

  test.each(['nnnnn', 'nnnny', 'nnnyy'])('%s is Unsure', (letters) => {
    expect(resultOf(letters)).toBe('unsure');
  });
});

test('a Yes among the first three questions skips the rest of them', () => {
  expect(answering('ynnnn').asked).toEqual([1, 4, 5]);
  expect(answering('nynnn').asked).toEqual([1, 2, 4, 5]);
  expect(answering('nnnnn').asked).toEqual([1, 2, 3, 4, 5]);
});

test('the first three questions cover the whole remodel, and the fourth leaves out a whole replacement', () => {
  for (const { meaning } of HELPER_QUESTIONS.slice(0, 3)) expect(meaning).toContain('answer for the whole remodel');
  expect(HELPER_QUESTIONS[3]!.meaning).toContain('Replacing a whole roof or furnace is a No');
});

test.each([
  ['New roof', 'nynyn', 'repair', 'improvement'],
  ['Storm damage repair', 'nnnyn', 'repair', 'improvement'],
  ['Painting', 'nnnny', 'unsure', 'improvement'],
  ['', 'nnnyy', 'unsure', 'improvement'],
  ['Gutter cleaning', 'nnnnn', 'unsure', 'repair'],
  ['Repaint the house', 'ynnnn', 'improvement', 'repair'],
  ['Annual plants', 'ynnnn', 'improvement', 'repair'],
  ['Refrigerator', 'ynnny', 'improvement', 'repair'],
  ['My own labor', 'ynnny', 'improvement', 'repair'],
])('“%s” answered %s gives %s, where Publication 523 gives %s', (title, letters, result, irsGuidance) => {
  const { answers } = answering(letters);
  expect(helperResult(answers).classification).toBe(result);
  expect(getSecondOpinion(answers, title)).toMatchObject({
    classification: irsGuidance,
    source: 'IRS Publication 523',
  });
});

test.each([
  ['Faucet fix', 'nnnyn'],
  ['New roof', 'nynnn'],
  ['Painting', 'ynnny'],
  ['AC compressor', 'nnnyn'],
  ['AC compressor', 'nynnn'],
  ['', 'nnnyn'],
])('“%s” answered %s needs no second opinion', (title, letters) => {
  expect(getSecondOpinion(answering(letters).answers, title)).toBeNull();
});

test.each([
  ['Roof repair', 'nnnyn', true],
  ['', 'nnnnn', true],
  ['Storm damage repair', 'nnnyn', false],
  ['Sofa', 'nnnyn', false],
  ['Deck', 'ynnnn', false],
])('for “%s” answered %s, asking about a casualty is %s', (title, letters, expected) => {
  expect(canBeCasualty(answering(letters).answers, title)).toBe(expected);
});

test('the casualty question stays available after a Yes', () => {
  expect(canBeCasualty({ ...answering('nnnyn').answers, repairsCasualty: true }, 'Roof repair')).toBe(true);
});
