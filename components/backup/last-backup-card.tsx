import type { ReactElement } from 'react';

import { HighlightCard } from '@/components/ui/highlight-card';
import { useFarm, useFarmState } from '@/context/farm-context';
import { useToday } from '@/context/today-context';
import { changedSinceBackup } from '@/lib/backup/standing';
import { dateAndTime } from '@/lib/backup/wording';
import { toCalendarDate } from '@/lib/dates/calendar';
import { relativeDay } from '@/lib/dates/format';

export function LastBackupCard(): ReactElement {
  const at = useFarm(({ settings }) => settings.lastBackupAt);
  const changed = useFarmState(changedSinceBackup);
  const today = useToday();
  const when = at ? relativeDay(toCalendarDate(new Date(at)), today) : 'none yet';
  return (
    <HighlightCard
      icon="shield"
      label="Last backup"
      value={when.replace(/^./, (first) => first.toUpperCase())}
      caption={
        at
          ? `${dateAndTime(at)}. ${changed ? 'Your records have' : 'No record has'} changed since.`
          : 'Your records live only on this phone. A backup keeps them safe if it is lost or broken.'
      }
    />
  );
}
