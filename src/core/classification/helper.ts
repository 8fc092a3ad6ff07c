import type { Classification, HelperAnswers } from '../records/expense';

export interface HelperQuestion {
  key: keyof HelperAnswers;
  number: number;
  question: string;
  meaning: string;
  yesExample: string;
  noExample: string;
}

export interface HelperResult {
  classification: Classification;
  explanation: string;
}

const WHOLE_REMODEL = 'If the work is part of a remodel, answer for the whole remodel.';

export const HELPER_QUESTIONS: readonly HelperQuestion[] = [
  {
    key: 'addsValue',
    number: 1,
    question: 'Does it add value?',
    meaning: `It adds something lasting that stays with the home when you sell. ${WHOLE_REMODEL}`,
    yesExample: 'A new deck, or any part of a kitchen remodel.',
    noExample: 'Repainting alone, furniture, or a free-standing appliance.',
  },
  {
    key: 'prolongsLife',
    number: 2,
    question: 'Does it prolong the home’s life substantially?',
    meaning: `A main part of the home will now last many years longer. ${WHOLE_REMODEL}`,
    yesExample: 'A whole new roof or furnace, or rebuilding after a storm or fire.',
    noExample: 'A furnace tune-up, or cleaning the gutters.',
  },
  {
    key: 'adaptsToNewUse',
    number: 3,
    question: 'Does it adapt the home to a new use?',
    meaning: `Part of the home can be used in a way that it could not before. ${WHOLE_REMODEL}`,
    yesExample: 'Finishing the basement, or turning the garage into a bedroom.',
    noExample: 'Moving a desk into the spare room.',
  },
  {
    key: 'restoresCondition',
    number: 4,
    question: 'Is it fixing or patching a part, so that it works as it did before?',
    meaning: 'Replacing a whole roof or furnace is a No. So is rebuilding after a storm, fire or flood.',
    yesExample: 'Fixing a leak, patching shingles, repainting or routine upkeep.',
    noExample: 'A whole new roof, even if the old one leaked.',
  },
  {
    key: 'partOfRemodel',
    number: 5,
    question: 'Is it part of a larger remodel?',
    meaning: 'It was done as one piece of an extensive remodel or restoration.',
    yesExample: 'Patching and painting the walls during a kitchen remodel.',
    noExample: 'Painting a bedroom as a job of its own.',
  },
];

export const NO_ANSWERS: HelperAnswers = {
  addsValue: null,
  prolongsLife: null,
  adaptsToNewUse: null,
  restoresCondition: null,
  partOfRemodel: null,
  repairsCasualty: null,
};

/** Null once there is a result. One Yes among the first three questions makes the rest of them needless. */
export function nextHelperQuestion(answers: HelperAnswers): HelperQuestion | null {
  const firstNeeded = benefitOf(answers) === null ? 1 : 4;
  return HELPER_QUESTIONS.find(({ key, number }) => number >= firstNeeded && answers[key] === null) ?? null;
}

export function helperResult(answers: HelperAnswers): HelperResult {
  if (answers.restoresCondition === true && answers.partOfRemodel === false) {
    return {
      classification: 'repair',
      explanation: 'Fixing a part, outside a larger remodel, keeps the home as it was. It does not add to your basis.',
    };
  }
  const benefit = benefitOf(answers);
  if (benefit !== null) {
    return { classification: 'improvement', explanation: `Work that ${benefit} adds to your basis.` };
  }
  return {
    classification: 'unsure',
    explanation: 'Your answers do not settle it. It stays on record, not counted, for a tax professional to look at.',
  };
}

function benefitOf(answers: HelperAnswers): string | null {
  if (answers.addsValue) return 'adds value to the home';
  if (answers.prolongsLife) return 'prolongs the home’s life';
  return answers.adaptsToNewUse ? 'adapts the home to a new use' : null;
}
