export interface QuestionOption<Value extends string = string> {
  value: Value;
  label: string;
}

/** Something that the file does not state. Until the user answers, `answer` is the reader's best guess. */
export interface Question {
  id: string;
  text: string;
  options: readonly QuestionOption[];
  answer: string;
  /** The evidence for the guess is strong, so the user can change it but is not prompted. */
  isAssumed: boolean;
}

/** Records a question and returns the user's answer, or else `guess`. */
export type Ask = <Value extends string>(question: {
  id: string;
  text: string;
  options: readonly QuestionOption<Value>[];
  guess: Value;
  isAssumed?: boolean;
}) => Value;

export function collectQuestions(answers: Readonly<Record<string, string>>): { ask: Ask; questions: Question[] } {
  const questions: Question[] = [];
  const ask: Ask = ({ id, text, options, guess, isAssumed = false }) => {
    const earlier = questions.find((question) => question.id === id);
    const answer = options.find((option) => option.value === (earlier?.answer ?? answers[id]))?.value ?? guess;
    if (!earlier) questions.push({ id, text, options, answer, isAssumed });
    return answer;
  };
  return { ask, questions };
}
