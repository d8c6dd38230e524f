import type { Reminder } from '@/lib/reminders/reminder';
import type { ReminderService } from '@/lib/reminders/reminder-service';

function ownerOf({ target }: Reminder): string | undefined {
  return target.batchId ?? target.brooderId;
}

/** Makes the service's rows the wanted ones. Opening the app also re-arms those that stay. */
export async function syncReminders(
  service: ReminderService,
  wanted: readonly Reminder[],
  cause: 'opened' | 'edited',
): Promise<void> {
  const before = service.rows();
  const ownersBefore = new Set(before.map(ownerOf));
  const owners = new Set(wanted.map(ownerOf));
  const ids = new Set(wanted.map(({ id }) => id));
  const batchesBefore = new Set(before.flatMap(({ target }) => target.batchId ?? []));

  await Promise.all([
    ...[...batchesBefore].filter((id) => !owners.has(id)).map((id) => service.cancelForBatch(id)),
    ...service
      .rows()
      .filter(({ id }) => !ids.has(id))
      .map(({ id }) => service.cancel(id)),
    ...wanted.map((reminder) => service.schedule(reminder)),
    cause === 'opened' && service.rearm(),
  ]);

  // Android 13 reports "denied" before it has ever asked, so a new batch or brooder asks regardless.
  const { permission } = service.state.getState();
  const hasNewOwner = [...owners].some((owner) => !ownersBefore.has(owner));
  const mayAsk = permission === 'undetermined' || (permission === 'denied' && cause === 'edited');
  if (hasNewOwner && mayAsk) await service.askPermission();
}
