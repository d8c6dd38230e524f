import { SYNONYMS } from '@/lib/birds/other-names';
import { cellText, plainWords, quoted } from '@/lib/csv/cell-text';
import type { Question } from '@/lib/import/importer';
import type { Bird } from '@/lib/records/bird';
import type { Incubator } from '@/lib/records/incubator';
import {
  INCUBATOR_TYPE_NAMES,
  INCUBATOR_TYPES,
  type IncubatorType,
  LIMITS,
} from '@/lib/records/kinds';
import { nameKey } from '@/lib/text';

const UNNAMED_INCUBATOR = 'Earlier incubator';

/** Spellings of one name share a key, whatever their case, accents or punctuation. */
function matchKey(name: string): string {
  return plainWords(name) || nameKey(name);
}

function named<T extends { name: string }>(records: readonly T[], name: string): T | undefined {
  return (
    records.find((record) => nameKey(record.name) === nameKey(name)) ??
    records.find((record) => matchKey(record.name) === matchKey(name))
  );
}

export function matchId(subject: 'bird' | 'incubator', cell: string): string {
  return `${subject}:${nameKey(cellText(cell))}`;
}

export function birdNamed(birds: readonly Bird[], name: string): Bird | undefined {
  const key = matchKey(name);
  const singular = key.replace(/s$/, '');
  return (
    named(birds, name) ??
    named(birds, singular) ??
    named(birds, key.replace(/es$/, '')) ??
    birds.find(({ id }) => SYNONYMS[id]?.some((other) => other === key || other === singular))
  );
}

export function birdQuestion(name: string, birds: readonly Bird[]): Question {
  return {
    id: matchId('bird', name),
    topic: 'birds',
    label: name ? `Bird ${quoted(name)}` : 'Rows with no bird',
    options: [
      ...birds.map((bird) => ({ value: bird.id, label: bird.name })),
      { value: 'leave out', label: 'Leave these rows out' },
    ],
    value: birdNamed(birds, name)?.id,
    ask: 'Choose the bird that these rows are about.',
  };
}

function newIncubatorAnswer(type: IncubatorType): string {
  return `new ${type}`;
}

export function incubatorQuestion(
  name: string,
  typeName: string,
  incubators: readonly Incubator[],
): Question {
  const type = INCUBATOR_TYPES.find(
    (other) => matchKey(INCUBATOR_TYPE_NAMES[other]) === matchKey(typeName),
  );
  return {
    id: matchId('incubator', name),
    topic: 'incubators',
    label: name ? `Incubator ${quoted(name)}` : 'Rows with no incubator',
    options: [
      ...INCUBATOR_TYPES.map((other) => ({
        value: newIncubatorAnswer(other),
        label: `Add as new: ${INCUBATOR_TYPE_NAMES[other].toLowerCase()}`,
      })),
      ...incubators.map((own) => ({
        value: own.id,
        label: own.name,
        hint: INCUBATOR_TYPE_NAMES[own.type],
      })),
    ],
    value: named(incubators, name || UNNAMED_INCUBATOR)?.id ?? (type && newIncubatorAnswer(type)),
    ask: 'Add it as a new incubator, or choose one of yours.',
  };
}

/** The incubator that an answer adds. Its capacity is for the caller to raise to its batches. */
export function newIncubator(name: string, answer: string | undefined, id: string): Incubator {
  const type = INCUBATOR_TYPES.find((other) => newIncubatorAnswer(other) === answer) ?? 'forcedAir';
  return {
    id,
    name: name || UNNAMED_INCUBATOR,
    type,
    capacity: LIMITS.capacity.min,
    autoTurn: type === 'automatic',
    archived: name === '',
  };
}
