import { type ReactElement, Suspense, useState } from 'react';
import { View } from 'react-native';

import { ChoreRow } from '@/components/today/chore-row';
import { type TodaySheet, TodaySheets } from '@/components/today/today-sheets';
import { TurnRow } from '@/components/today/turn-row';
import { Button } from '@/components/ui/button';
import { FailureBanner } from '@/components/ui/failure-banner';
import { SectionCard } from '@/components/ui/section-card';
import { Text } from '@/components/ui/text';
import { useToday } from '@/context/today-context';
import { useAgenda, useRunningFarm } from '@/hooks/use-agenda';
import { weekdayDate } from '@/lib/dates/format';
import { groupBy } from '@/lib/group-by';
import { DAYS_AHEAD, mostPressing } from '@/lib/today/agenda';

const FOLDED_ROWS = 4;

export function TodayCard(): ReactElement {
  const today = useToday();
  const { batches, brooders } = useRunningFarm();
  const { tasks, tallyOf, error } = useAgenda();
  const [unfolded, setUnfolded] = useState(false);
  const [sheet, setSheet] = useState<TodaySheet | null>(null);
  // Folding a single row away would save no room.
  const foldable = tasks.length > FOLDED_ROWS + 1;
  const shown = foldable && !unfolded ? mostPressing(tasks, FOLDED_ROWS) : tasks;
  const toDo = tasks.filter(({ done }) => !done).length;
  const allClear = tasks.length === 0 ? 'nothing due' : 'all done';

  return (
    <>
      {batches.length + brooders.length > 0 && (
        <SectionCard
          title="Today"
          subtitle={`${weekdayDate(today)} · ${toDo > 0 ? `${toDo} to do` : allClear}`}
          action={{ label: `Next ${DAYS_AHEAD} days`, onPress: () => setSheet('week') }}
          className="gap-2 border-primary-tint/40 py-3"
        >
          <FailureBanner message={error} />
          {[...groupBy(shown, ({ place }) => place.id)].map(([id, group]) => (
            <View key={id} role="group" aria-label={group[0].place.name}>
              <Text variant="overline" numberOfLines={1}>
                {group[0].place.name}
              </Text>
              {group.map((task) =>
                task.kind === 'turn' ? (
                  <TurnRow key={task.key} task={task} tally={tallyOf(task)} />
                ) : (
                  <ChoreRow key={task.key} task={task} onOpen={setSheet} />
                ),
              )}
            </View>
          ))}
          <View className="flex-row flex-wrap gap-2">
            {foldable && (
              <Button
                label={unfolded ? 'Show fewer' : `Show ${tasks.length - FOLDED_ROWS} more`}
                variant="outline"
                size="sm"
                className="grow"
                onPress={() => setUnfolded(!unfolded)}
              />
            )}
            {batches.some(({ setDate }) => setDate <= today) && (
              <Button
                label="Log reading"
                icon="thermometer"
                variant="outline"
                size="sm"
                className="grow"
                onPress={() => setSheet('reading')}
              />
            )}
          </View>
        </SectionCard>
      )}
      <Suspense>{sheet && <TodaySheets sheet={sheet} onClose={() => setSheet(null)} />}</Suspense>
    </>
  );
}
