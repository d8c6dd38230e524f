import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import { profileSchema } from '../../lib/stories/contract';
import type { Session } from '../accounts/auth';
import { renameAccount } from '../accounts/rename';
import type { ServerContext } from '../context';
import { Refusal } from '../errors';
import { countUse, networkOf } from '../rate-limits';
import type { BrowserMemory } from './browser-memory';
import { codePage, emailPage, namePage, type Notice, welcomeBackPage } from './pages';
import { sendCode } from './send-code';

export const formSchema = z.object({
  step: z.enum(['email', 'resend', 'code', 'name', 'continue', 'restart']),
  email: z.string().default(''),
  code: z.string().default(''),
  displayName: z.string().default(''),
});

type Form = z.infer<typeof formSchema>;

export interface Visit {
  context: ServerContext;
  request: FastifyRequest;
  memory: BrowserMemory;
}

/** Signed in, or a page to show. With neither, the browser asks again where it stands. */
type StepResult = { session?: Session; page?: string };

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'That email address is too long.')
  .pipe(z.email('Enter your email address, such as name@example.com.'));

const codeSchema = z
  .string()
  .overwrite((pasted) => pasted.replace(/\D/g, ''))
  .length(6, 'Enter the 6 digits from the email.');

function accept(schema: z.ZodType<string>, typed: string): string {
  const { data, error } = schema.safeParse(typed);
  if (error) throw new Refusal(422, error.issues[0]?.message ?? error.message);
  return data;
}

async function findSession({ context }: Visit, token: string | null): Promise<Session | null> {
  return token ? context.auth.findSession(`Bearer ${token}`) : null;
}

function rememberedSession(visit: Visit): Promise<Session | null> {
  return findSession(visit, visit.memory.recall('session'));
}

/** Nobody reaches the app without a display name. */
function finishIfNamed(session: Session | null): StepResult {
  return session?.account.displayName ? { session } : {};
}

export async function currentPage(visit: Visit): Promise<string> {
  const account = (await rememberedSession(visit))?.account;
  if (account) return account.displayName ? welcomeBackPage(account) : namePage('');
  const awaiting = visit.memory.recall('awaiting');
  return awaiting ? codePage(awaiting) : emailPage('');
}

/** The page that the form came from, with what was typed and what went wrong. */
export function pageAfterFailure(form: Form, message: string): string {
  const notice: Notice = { kind: 'error', message };
  if (form.step === 'name') return namePage(form.displayName, notice);
  if (form.step === 'code' || form.step === 'resend') return codePage(form.email, notice);
  return emailPage(form.email, notice);
}

export async function takeStep(visit: Visit, form: Form): Promise<StepResult> {
  const { context, request, memory } = visit;
  switch (form.step) {
    case 'email':
    case 'resend': {
      const email = accept(emailSchema, form.email);
      await sendCode(context, request, email);
      memory.keep('awaiting', email);
      if (form.step === 'email') return {};
      return { page: codePage(email, { kind: 'success', message: 'A new code is on its way.' }) };
    }
    case 'code': {
      const code = accept(codeSchema, form.code);
      await countUse(context, 'guessesFromNetwork', networkOf(request));
      const token = await context.auth.redeemCode(accept(emailSchema, form.email), code);
      memory.keep('session', token);
      memory.forget('awaiting');
      return finishIfNamed(await findSession(visit, token));
    }
    case 'name': {
      const session = await rememberedSession(visit);
      if (!session) return {};
      const displayName = accept(profileSchema.shape.displayName, form.displayName);
      await renameAccount(context, session.account, displayName);
      return { session };
    }
    case 'continue':
      return finishIfNamed(await rememberedSession(visit));
    case 'restart': {
      const session = await rememberedSession(visit);
      if (session) await context.auth.endSession(session);
      memory.forget('session');
      memory.forget('awaiting');
      return {};
    }
  }
}
