import type { ReactElement } from 'react';

import { useSettingsChange } from '@/components/settings/use-settings-change';
import { CHORE_LOOKS } from '@/components/today/chore-looks';
import { RowGroup } from '@/components/ui/row-group';
import { SwitchRow } from '@/components/ui/switch-row';
import { useFarm } from '@/context/farm-context';
import { REMINDER_KINDS, type ReminderKind } from '@/lib/records/kinds';
import { CRITICAL_TIME } from '@/lib/reminders/farm-reminders';
import { BROODING_WEEKS } from '@/lib/schedule/chores';

const WORDS: Record<ReminderKind, { title: string; hint: string }> = {
  turn: { title: 'Turning', hint: 'Daily until lockdown, unless there is a turner' },
  candle: { title: 'Candling', hint: 'On each candling or weighing day' },
  lockdown: { title: 'Lockdown', hint: `At ${CRITICAL_TIME} on the day` },
  hatch: { title: 'Hatch day', hint: `At ${CRITICAL_TIME} on the day` },
  brooderCheck: { title: 'Brooder checks', hint: `Daily for ${BROODING_WEEKS} weeks` },
};

export function KindSwitches(): ReactElement {
  const enabled = useFarm(({ settings }) => settings.enabledKinds);
  const change = useSettingsChange();

  function set(kind: ReminderKind, on: boolean): void {
    change(({ enabledKinds }) => ({
      enabledKinds: REMINDER_KINDS.filter((other) =>
        other === kind ? on : enabledKinds.includes(other),
      ),
    }));
  }

  return (
    <RowGroup title="Remind me about" icon="bell">
      {REMINDER_KINDS.map((kind) => (
        <SwitchRow
          key={kind}
          {...WORDS[kind]}
          {...CHORE_LOOKS[kind]}
          value={enabled.includes(kind)}
          onChange={(on) => set(kind, on)}
        />
      ))}
    </RowGroup>
  );
}
