import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { cn } from '@/lib/class-names';

/** Columns share the width by their longest cell, counted in letters between these limits. */
const SHARE = { least: 6, most: 13 };

interface ArticleTableProps {
  rows: string[][];
}

export function ArticleTable({ rows }: ArticleTableProps): ReactElement {
  const shareOf = (column: number): number =>
    Math.min(
      SHARE.most,
      Math.max(SHARE.least, ...rows.map((row) => (row[column]?.length ?? 0) + 2)),
    );
  return (
    <Card role="table" className="gap-0 overflow-hidden p-0">
      {rows.map((cells, row) => (
        <View
          key={row}
          role="row"
          className={cn(
            'flex-row gap-3 px-3 py-2.5',
            row === 0 ? 'bg-muted' : 'border-t border-border',
          )}
        >
          {cells.map((cell, column) => (
            <View
              key={column}
              role={row === 0 ? 'columnheader' : 'cell'}
              style={{ flex: shareOf(column) }}
            >
              <Text
                variant={row === 0 || column === 0 ? 'label' : 'small'}
                tone={row === 0 ? 'neutral' : undefined}
              >
                {cell}
              </Text>
            </View>
          ))}
        </View>
      ))}
    </Card>
  );
}
