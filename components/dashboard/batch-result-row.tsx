import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/context/format-context';
import { cn } from '@/lib/class-names';
import { totalsOf } from '@/lib/dashboard/totals';
import { longDate } from '@/lib/dates/format';
import { batchTitle } from '@/lib/farm/names';
import type { Batch } from '@/lib/records/batch';
import { fractionText } from '@/lib/report/wording';

interface BatchResultRowProps {
  batch: Batch;
  overline?: string;
  className?: string;
}

/** A hatched batch and its profit. It opens the report. */
export function BatchResultRow({ batch, overline, className }: BatchResultRowProps): ReactElement {
  const format = useFormat();
  const navigation = useNavigation();
  const { profit, hatchRate } = totalsOf([batch]);
  const result = batch.outcome ? `${fractionText(hatchRate, format)} hatched` : 'Abandoned';
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Report', { batchId: batch.id })}
      className={cn('min-h-14 flex-row items-center gap-2 py-2.5 active:bg-muted', className)}
    >
      <View className="flex-1 gap-0.5">
        {overline ? <Text variant="overline">{overline}</Text> : null}
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="label" numberOfLines={2} className="min-w-[50%] flex-1">
            {batchTitle(batch)}
          </Text>
          <Badge label={format.signedMoney(profit)} tone={profit < 0 ? 'danger' : 'primary'} />
        </View>
        <Text variant="caption">
          {longDate(batch.setDate)} · {result}
        </Text>
      </View>

      <Icon name="chevron-right" size={18} tone="muted-foreground" className="-mx-1" />
    </Pressable>
  );
}
