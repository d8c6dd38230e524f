import type { RowNote } from '@/lib/import/row-notes';
import type { Progress } from '@/lib/progress';
import type { FarmStore } from '@/lib/store/farm-store';

/** The keeper's own choices, by question id. */
export type Answers = Readonly<Record<string, string | undefined>>;

/** The answer that a file has no such column. */
export const NO_COLUMN = 'none';

/** One thing about a file that the keeper can change, or must settle. */
export interface Question {
  id: string;
  topic: 'columns' | 'spelling' | 'birds' | 'incubators';
  label: string;
  options: { value: string; label: string; hint?: string }[];
  /** What the keeper chose, or else what was recognised. Undefined holds up the preview. */
  value: string | undefined;
  /** What to say while there is no value. */
  ask: string;
  hint?: string;
}

export type Undo = () => Promise<void>;

export interface Preview {
  /** What the file holds, whether or not it will be taken. */
  facts: { label: string; value: string; hint?: string }[];
  /** The first few of the records that will be added. */
  examples: { title: string; hint: string }[];
  taken: number;
  notes: RowNote[];
  /** "299 readings". */
  summary: string;
  save(store: FarmStore): Promise<Undo>;
}

/** An opened file, of either kind. */
export interface Importer {
  questions(answers: Answers): Question[];
  /** Every question must have a value. */
  preview(answers: Answers, onProgress: Progress): Promise<Preview>;
}

export function isSettled(questions: readonly Question[]): boolean {
  return questions.every(({ value }) => value !== undefined);
}

export function valuesOf(questions: readonly Question[]): Answers {
  return Object.fromEntries(questions.map(({ id, value }) => [id, value]));
}

/** Lays the keeper's answer over what was recognised. */
export function answered(question: Question, answers: Answers): Question {
  const answer = question.options.find(({ value }) => value === answers[question.id]);
  return answer ? { ...question, value: answer.value, hint: undefined } : question;
}
