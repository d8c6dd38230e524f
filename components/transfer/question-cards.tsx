import type { ReactElement } from 'react';

import { Accordion } from '@/components/ui/accordion';
import { Field } from '@/components/ui/field';
import { SectionCard } from '@/components/ui/section-card';
import { Select } from '@/components/ui/select';
import type { TitleRowProps } from '@/components/ui/title-row';
import { isSettled, NO_COLUMN, type Question } from '@/lib/import/importer';

const MOST_LISTED = 4;

const TOPICS: [Question['topic'], TitleRowProps][] = [
  ['columns', { title: 'Columns', icon: 'columns', tone: 'info' }],
  ['spelling', { title: 'Dates and figures', icon: 'calendar', tone: 'accent' }],
  ['birds', { title: 'Birds', icon: 'chick', tone: 'warning' }],
  ['incubators', { title: 'Incubators', icon: 'box', tone: 'primary' }],
];

interface QuestionsProps {
  questions: readonly Question[];
  onAnswer: (id: string, value: string) => void;
}

function QuestionFields({ questions, onAnswer }: QuestionsProps): ReactElement[] {
  return questions.map(({ id, label, options, value, ask, hint }) => (
    <Field
      key={id}
      label={label}
      hint={
        value === undefined ? ask : (hint ?? options.find((option) => option.value === value)?.hint)
      }
    >
      <Select
        label={label}
        options={options}
        value={value}
        onChange={(picked) => onAnswer(id, picked)}
      />
    </Field>
  ));
}

function inBrief(questions: readonly Question[]): string {
  const lines = questions
    .filter(({ value }) => value !== NO_COLUMN)
    .map(
      ({ label, options, value }) =>
        `${label}: ${options.find((option) => option.value === value)?.label}`,
    );
  if (lines.length > MOST_LISTED) return `${lines.length} recognised`;
  return [...lines, ...questions.flatMap(({ hint }) => hint ?? [])].join('\n');
}

/** What the file could not settle. */
export function OpenQuestions(props: QuestionsProps): ReactElement | null {
  if (props.questions.length === 0) return null;
  const look = isSettled(props.questions)
    ? ({ title: 'Your answers', icon: 'check-circle', tone: 'primary' } as const)
    : ({ title: 'Needs your answer', icon: 'help-circle', tone: 'warning' } as const);
  return (
    <SectionCard {...look}>
      <QuestionFields {...props} />
    </SectionCard>
  );
}

/** What was recognised, which the keeper can open and change. */
export function SettledQuestions({ questions, onAnswer }: QuestionsProps): ReactElement[] {
  return TOPICS.flatMap(([topic, words]) => {
    const own = questions.filter((question) => question.topic === topic);
    if (own.length === 0) return [];
    return (
      <Accordion key={topic} {...words} hint={inBrief(own)}>
        <QuestionFields questions={own} onAnswer={onAnswer} />
      </Accordion>
    );
  });
}
