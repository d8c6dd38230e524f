import type { ReactElement } from 'react';

import { TaskRow } from '@/components/today/task-row';
import { TickMark } from '@/components/today/tick-mark';
import { saveWithUndo } from '@/components/today/save-with-undo';
import { useFarmStore } from '@/context/farm-context';
import { useServices } from '@/context/services-context';
import { toMoment } from '@/lib/dates/calendar';
import type { TurnTask } from '@/lib/today/agenda';
import { tallyText, type TurnTally, withoutTurn } from '@/lib/today/turns';

interface TurnRowProps {
  task: TurnTask;
  tally: TurnTally | undefined;
}

export function TurnRow({ task, tally }: TurnRowProps): ReactElement {
  const store = useFarmStore();
  const { now } = useServices();

  function turn(): void {
    const at = toMoment(now());
    const ids = task.batches.map(({ id }) => id);
    saveWithUndo(
      'Turn counted',
      store.changeLogs('turns', ids, (turns) => [...turns, at]),
      () => store.changeLogs('turns', ids, (turns) => withoutTurn(turns, at)),
    );
  }

  return (
    <TaskRow
      task={task}
      hint={tally && tallyText(tally, task.date)}
      mark={<TickMark done={task.done} icon="plus" />}
      onPress={turn}
    />
  );
}
