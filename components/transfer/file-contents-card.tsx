import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DetailRow } from '@/components/ui/detail-row';
import { SectionCard } from '@/components/ui/section-card';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/context/format-context';
import type { Preview } from '@/lib/import/importer';

interface FileContentsCardProps {
  preview: Preview;
}

export function FileContentsCard({
  preview: { facts, examples, taken },
}: FileContentsCardProps): ReactElement | null {
  const format = useFormat();
  if (facts.length === 0) return null;
  return (
    <SectionCard title="Preview" subtitle="Nothing is saved until you import" icon="eye">
      {facts.map((fact) => (
        <DetailRow key={fact.label} {...fact} />
      ))}
      {examples.length > 0 && (
        <View className="gap-3 border-t border-border pt-3">
          {examples.map(({ title, hint }, index) => (
            <View key={index}>
              <Text variant="label">{title}</Text>
              <Text variant="caption">{hint}</Text>
            </View>
          ))}
          {taken > examples.length && (
            <Text variant="muted">and {format.count(taken - examples.length)} more</Text>
          )}
        </View>
      )}
    </SectionCard>
  );
}
