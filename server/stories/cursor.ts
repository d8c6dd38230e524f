import { Refusal } from '../errors';

/** A place in a list that runs newest first. */
interface Position {
  createdAt: string;
  id: string;
}

const START: Position = { createdAt: 'infinity', id: '' };

export function writeCursor({ createdAt, id }: Position): string {
  return `${Date.parse(createdAt)}_${id}`;
}

export function readCursor(cursor: string | undefined): Position {
  if (!cursor) return START;
  const [, time, id] = /^(\d{1,14})_([A-Za-z0-9-]+)$/.exec(cursor) ?? [];
  if (!id)
    throw new Refusal(422, 'That page cannot be found. Start again from the newest stories.');
  return { createdAt: new Date(Number(time)).toISOString(), id };
}
