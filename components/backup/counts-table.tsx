import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/context/format-context';
import type { CountComparison } from '@/lib/backup/record-counts';

interface CountsTableProps {
  rows: CountComparison[];
}

export function CountsTable({ rows }: CountsTableProps): ReactElement {
  const format = useFormat();
  return (
    <Card className="gap-0 px-3 py-0">
      <View className="flex-row items-end gap-2 py-2">
        <View className="flex-[3]" />
        <Text variant="overline" className="flex-[2] text-right">
          On phone
        </Text>
        <Text variant="overline" className="flex-[2] text-right">
          After restore
        </Text>
      </View>
      {rows.map(({ name, current, incoming, fewer }) => (
        <View
          key={name}
          accessible
          role="group"
          aria-label={`${name}: ${current ?? 'unknown'} on this phone, ${incoming} after the restore`}
          className="flex-row items-center gap-2 border-t border-border py-2"
        >
          <Text variant="small" className="flex-[3]">
            {name}
          </Text>
          <Text variant="muted" className="flex-[2] text-right">
            {current === null ? '—' : format.count(current)}
          </Text>
          <View className="flex-[2] flex-row items-center justify-end gap-1">
            {fewer && <Icon name="alert-triangle" size={14} tone="danger" />}
            <Text variant="label" tone={fewer ? 'danger' : undefined}>
              {format.count(incoming)}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}
