import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, View } from 'react-native';

import { CHORE_LOOKS } from '@/components/today/chore-looks';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/context/format-context';
import { useToday } from '@/context/today-context';
import { useRunningFarm } from '@/hooks/use-agenda';
import { cn } from '@/lib/class-names';
import type { Task } from '@/lib/today/agenda';
import { taskWords } from '@/lib/today/task-words';

const row = 'min-h-12 flex-1 flex-row items-center gap-3 rounded-xl py-1';

interface TaskRowProps extends Pick<PressableProps, 'onPress' | 'role' | 'aria-checked'> {
  task: Task;
  /** In place of the task's own. */
  hint?: string;
  /** Shows what a tap on the row does. */
  mark?: ReactNode;
  /** A second control, beside the row. */
  children?: ReactNode;
}

export function TaskRow({ task, hint, mark, children, ...press }: TaskRowProps): ReactElement {
  const words = taskWords(task, { ...useRunningFarm(), today: useToday(), format: useFormat() });
  const content = (
    <>
      <IconTile size="sm" {...CHORE_LOOKS[task.kind]} />
      <View className="flex-1">
        <Text
          variant="label"
          numberOfLines={2}
          className={cn(task.done && 'text-muted-foreground')}
        >
          {words.title}
        </Text>
        <Text variant="caption">
          {words.late && (
            <Text variant="caption" tone="danger" className="font-bold">
              {`${words.late} · `}
            </Text>
          )}
          {hint ?? words.hint}
        </Text>
      </View>
      {mark}
    </>
  );
  return (
    <View className="flex-row items-center">
      {press.onPress ? (
        <Pressable role="button" className={cn(row, 'active:opacity-60')} {...press}>
          {content}
        </Pressable>
      ) : (
        <View className={row}>{content}</View>
      )}
      {children}
    </View>
  );
}
