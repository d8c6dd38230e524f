import type { ReactElement } from 'react';

import { saveWithUndo } from '@/components/today/save-with-undo';
import { TaskRow } from '@/components/today/task-row';
import { TickMark } from '@/components/today/tick-mark';
import type { TodaySheet } from '@/components/today/today-sheets';
import { Button } from '@/components/ui/button';
import { useFarmStore } from '@/context/farm-context';
import { useToday } from '@/context/today-context';
import type { BatchTask, BrooderTask } from '@/lib/today/agenda';
import { setTicked } from '@/lib/today/ticks';

interface ChoreRowProps {
  task: BatchTask | BrooderTask;
  onOpen: (sheet: TodaySheet) => void;
}

export function ChoreRow({ task, onOpen }: ChoreRowProps): ReactElement {
  const store = useFarmStore();
  const today = useToday();
  const { kind, done } = task;

  function toggle(message: string): void {
    const set = (ticked: boolean): Promise<void> =>
      store.change((farm) => setTicked(farm, task, ticked));
    saveWithUndo(message, set(!done), () => set(done));
  }

  if (kind === 'lockdown' || kind === 'brooderCheck') {
    return (
      <TaskRow
        task={task}
        role="checkbox"
        aria-checked={done}
        mark={<TickMark done={done} />}
        onPress={() => toggle(done ? 'Marked as not done' : 'Marked as done')}
      />
    );
  }
  const { batch } = task;
  const overdue = kind !== 'hatch' && task.date < today;
  return (
    <TaskRow
      task={task}
      hint={done ? 'Done' : undefined}
      mark={!overdue && <TickMark done={done} icon="chevron-right" />}
      onPress={done ? undefined : () => onOpen({ kind, batch })}
    >
      {overdue && (
        <Button
          label="Skip"
          variant="ghost"
          size="sm"
          className="-mr-3"
          onPress={() => toggle('Skipped')}
        />
      )}
    </TaskRow>
  );
}
