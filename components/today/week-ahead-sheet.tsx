import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TaskRow } from '@/components/today/task-row';
import { EmptyState } from '@/components/ui/empty-state';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useToday } from '@/context/today-context';
import { useRunningFarm } from '@/hooks/use-agenda';
import { relativeDay, weekdayDate } from '@/lib/dates/format';
import { groupBy } from '@/lib/group-by';
import { DAYS_AHEAD, tasksAhead } from '@/lib/today/agenda';

interface WeekAheadSheetProps {
  onClose: () => void;
}

export default function WeekAheadSheet({ onClose }: WeekAheadSheetProps): ReactElement {
  const today = useToday();
  const days = groupBy(tasksAhead(useRunningFarm(), today), ({ date }) => date);
  return (
    <Sheet title={`Next ${DAYS_AHEAD} days`} icon="calendar" onClose={onClose}>
      {days.size === 0 && (
        <EmptyState
          compact
          icon="coffee"
          title="A quiet week"
          body="Nothing is due. Keep an eye on the water and the temperature."
        />
      )}
      {[...days].map(([date, tasks]) => (
        <View key={date} role="group" aria-label={weekdayDate(date)}>
          <Text variant="overline">{`${weekdayDate(date)} · ${relativeDay(date, today)}`}</Text>
          {tasks.map((task) => (
            <TaskRow
              key={task.key}
              task={task}
              hint={task.kind === 'turn' ? task.place.name : undefined}
            />
          ))}
        </View>
      ))}
    </Sheet>
  );
}
