import type { ReactElement } from 'react';

import { DeliveryHelp } from '@/components/reminders/delivery-help';
import { KindSwitches } from '@/components/reminders/kind-switches';
import { PermissionBanner } from '@/components/reminders/permission-banner';
import { TimesGroup } from '@/components/reminders/times-group';
import { UpcomingList } from '@/components/reminders/upcoming-list';
import { Screen } from '@/components/ui/screen';

export default function RemindersScreen(): ReactElement {
  return (
    <Screen title="Reminders" className="gap-6">
      <PermissionBanner />
      <TimesGroup />
      <KindSwitches />
      <UpcomingList />
      <DeliveryHelp />
    </Screen>
  );
}
