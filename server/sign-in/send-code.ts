import type { FastifyRequest } from 'fastify';

import { CODE_MINUTES } from '../accounts/auth';
import type { ServerContext } from '../context';
import { Refusal } from '../errors';
import type { Mail } from '../mailer';
import { countUse, networkOf } from '../rate-limits';

function codeMail(to: string, code: string): Mail {
  return {
    to,
    subject: `${code} is your Pipday code`,
    text: [
      `Your code for Pipday Stories is ${code}`,
      `It works once, within ${CODE_MINUTES} minutes. Do not share it with anyone.`,
      'If you did not ask for it, you can ignore this email.',
    ].join('\n\n'),
  };
}

export async function sendCode(
  context: ServerContext,
  request: FastifyRequest,
  email: string,
): Promise<void> {
  await countUse(context, 'codesFromNetwork', networkOf(request));
  await countUse(context, 'codesToAddress', email);
  await countUse(context, 'codesToAddressDaily', email);
  const code = await context.auth.createCode(email);
  try {
    await context.mailer(codeMail(email, code));
  } catch (err) {
    request.log.error({ err }, 'Could not mail a sign-in code');
    throw new Refusal(502, 'We could not send the email. Check the address and try again.');
  }
}
