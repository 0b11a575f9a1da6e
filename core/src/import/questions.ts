/** What a file can leave open, with the answers to each. The first is assumed until the user gives one. */
export const CHOICES = {
  dateOrder: ['month-first', 'day-first'],
  decimalMark: ['point', 'comma'],
  weightUnit: ['kg', 'lb'],
  waterUnit: ['floz', 'ml'],
} as const;

export type Topic = keyof typeof CHOICES;
export type Answers = { [T in Topic]?: (typeof CHOICES)[T][number] };

export interface Question {
  topic: Topic;
  /** A value from the file that could be read either way. */
  example: string;
}

export type Ask = <T extends Topic>(topic: T, example: string) => NonNullable<Answers[T]>;

/** Lets a reader carry on with an answer, and notes what it had to ask. */
export function createQuestions(answers: Answers) {
  const questions: Question[] = [];
  const ask: Ask = (topic, example) => {
    if (!questions.some((asked) => asked.topic === topic)) questions.push({ topic, example });
    return answers[topic] ?? (CHOICES[topic][0] as NonNullable<Answers[typeof topic]>);
  };
  return { questions, ask };
}
