import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyError, FastifyReply } from 'fastify';

/** An answer other than success, with a message written for the user. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }
}

function asRefusal(error: FastifyError): Refusal | null {
  if (error instanceof Refusal) return error;
  if (error.validation) return new Refusal(422, error.validation[0]?.message ?? error.message);
  if (error.statusCode === 413) return new Refusal(413, 'That is too large to send.');
  if (error.statusCode && error.statusCode < 500) {
    return new Refusal(error.statusCode, 'The request could not be read.');
  }
  return null;
}

/** Sets the reply's status and gives its message. A fault is logged, and its detail kept back. */
export function explainFailure(error: FastifyError, reply: FastifyReply): string {
  const refusal = asRefusal(error);
  if (!refusal) reply.log.error({ err: error, route: reply.request.routeOptions.url }, 'Fault');
  reply.code(refusal?.status ?? 500).headers(refusal?.headers ?? {});
  return refusal?.message ?? 'Something went wrong on our side. Please try again.';
}

/** What is safe to log: a failed query's own message lists its values, tokens among them. */
export function describeError(thrown: unknown): { type: string; message: string; stack: string } {
  const error = thrown instanceof DrizzleQueryError ? thrown.cause : thrown;
  if (error instanceof AggregateError) return describeError(error.errors[0]);
  if (!(error instanceof Error)) return { type: typeof error, message: 'Unknown error', stack: '' };
  return { type: error.name, message: error.message, stack: error.stack ?? '' };
}
