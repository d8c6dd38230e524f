import { useShallow } from 'zustand/react/shallow';

import { useFarm } from '@/context/farm-context';
import { useToday } from '@/context/today-context';
import { useLogs } from '@/hooks/use-logs';
import type { Farm } from '@/lib/records/farm';
import { isRunning } from '@/lib/schedule/status';
import { type Task, tasksDue, type TurnTask } from '@/lib/today/agenda';
import { type TurnTally, turnTally } from '@/lib/today/turns';

/** Leaves out what has finished, so that old records cost nothing here. */
export function useRunningFarm(): Pick<Farm, 'batches' | 'brooders' | 'incubators'> {
  const batches = useFarm(useShallow((farm) => farm.batches.filter(isRunning)));
  const brooders = useFarm(useShallow((farm) => farm.brooders.filter(({ endedOn }) => !endedOn)));
  const incubators = useFarm((farm) => farm.incubators);
  return { batches, brooders, incubators };
}

interface Agenda {
  tasks: Task[];
  /** Undefined until the turns have been read. */
  tallyOf: (task: TurnTask) => TurnTally | undefined;
  error: string | null;
}

export function useAgenda(): Agenda {
  const farm = useRunningFarm();
  const today = useToday();
  const settings = useFarm((all) => all.settings);
  const turns = useLogs(
    'turns',
    farm.batches.flatMap(({ id, incubator }) => (incubator.autoTurn ? [] : id)),
  );
  const weighings = useLogs(
    'weighings',
    farm.batches.flatMap(({ id, bird }) => (bird.candlingDays.length > 0 ? [] : id)),
  );
  const due = tasksDue(farm, weighings.data ?? {}, today);
  const tallyOf = (task: TurnTask): TurnTally | undefined =>
    turns.data && turnTally(task, turns.data, settings);
  const tasks = due.map((task) => {
    const tally = task.kind === 'turn' && tallyOf(task);
    return tally ? { ...task, done: tally.count >= tally.goal } : task;
  });
  return { tasks, tallyOf, error: turns.error ?? weighings.error };
}
