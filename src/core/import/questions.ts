export interface QuestionOption<Value extends string = string> {
  value: Value;
  label: string;
}

/** Something that the file leaves open. Until the user answers, `answer` is the reader's best guess. */
export interface Question {
  id: string;
  text: string;
  options: readonly QuestionOption[];
  answer: string;
}

/** Records a question and gives the user's answer, or else the guess. */
export type Ask = <Value extends string>(question: {
  id: string;
  text: string;
  options: readonly QuestionOption<Value>[];
  guess: Value;
}) => Value;

export function collectQuestions(answers: Readonly<Record<string, string>>): { ask: Ask; questions: Question[] } {
  const questions: Question[] = [];
  const ask: Ask = ({ id, text, options, guess }) => {
    const earlier = questions.find((question) => question.id === id);
    const answer = options.find((option) => option.value === (earlier?.answer ?? answers[id]))?.value ?? guess;
    if (!earlier) questions.push({ id, text, options, answer });
    return answer;
  };
  return { ask, questions };
}
