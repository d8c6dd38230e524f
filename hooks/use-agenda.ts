import { useFarm } from '@/context/farm-context';
import { useToday } from '@/context/today-context';
import { useLogs } from '@/hooks/use-logs';
import { oncePer } from '@/lib/once-per';
import type { Farm } from '@/lib/records/farm';
import { isRunning } from '@/lib/schedule/status';
import { type Task, tasksDue, type TurnTask } from '@/lib/today/agenda';
import { type TurnTally, turnTally } from '@/lib/today/turns';

const runningBatches = oncePer((batches: Farm['batches']) => batches.filter(isRunning));
const runningBrooders = oncePer((brooders: Farm['brooders']) =>
  brooders.filter(({ endedOn }) => !endedOn),
);

/** Leaves out what has finished, so that old records cost nothing here. */
export function useRunningFarm(): Pick<Farm, 'batches' | 'brooders' | 'incubators'> {
  const batches = useFarm((farm) => runningBatches(farm.batches));
  const brooders = useFarm((farm) => runningBrooders(farm.brooders));
  const incubators = useFarm((farm) => farm.incubators);
  return { batches, brooders, incubators };
}

interface Agenda {
  tasks: Task[];
  /** Undefined until the turns have been read. */
  tallyOf: (task: TurnTask) => TurnTally | undefined;
  error: string | null;
}

/** Apart from the turns, so that counting one redraws no other row. */
function useTasksDue(): Omit<Agenda, 'tallyOf'> {
  const farm = useRunningFarm();
  const today = useToday();
  const weighings = useLogs(
    'weighings',
    farm.batches.flatMap(({ id, bird }) => (bird.candlingDays.length > 0 ? [] : id)),
  );
  return { tasks: tasksDue(farm, weighings.data ?? {}, today), error: weighings.error };
}

export function useAgenda(): Agenda {
  const farm = useRunningFarm();
  const settings = useFarm((all) => all.settings);
  const turns = useLogs(
    'turns',
    farm.batches.flatMap(({ id, incubator }) => (incubator.autoTurn ? [] : id)),
  );
  const due = useTasksDue();
  const tallyOf = (task: TurnTask): TurnTally | undefined =>
    turns.data && turnTally(task, turns.data, settings);
  const tasks = due.tasks.map((task) => {
    const tally = task.kind === 'turn' && tallyOf(task);
    return tally ? { ...task, done: tally.count >= tally.goal } : task;
  });
  return { tasks, tallyOf, error: turns.error ?? due.error };
}
