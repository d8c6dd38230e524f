import { eq } from 'drizzle-orm';

import type { Account } from '../../lib/stories/contract';
import type { ServerContext } from '../context';
import { users } from '../db/account-tables';
import { countUse } from '../rate-limits';

export async function renameAccount(
  context: ServerContext,
  account: Account,
  displayName: string,
): Promise<Account> {
  await countUse(context, 'changes', account.email);
  await context.db
    .update(users)
    .set({ name: displayName, updatedAt: new Date() })
    .where(eq(users.id, account.id));
  return { ...account, displayName };
}
