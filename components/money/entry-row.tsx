import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/context/format-context';
import { shortDate } from '@/lib/dates/format';
import { kilowattHours } from '@/lib/money/workings';
import { MONEY_KIND_NAMES } from '@/lib/records/kinds';
import type { MoneyEntry } from '@/lib/records/money-entry';

interface EntryRowProps {
  entry: MoneyEntry;
  onPress: () => void;
}

export function EntryRow({ entry, onPress }: EntryRowProps): ReactElement {
  const format = useFormat();
  const { kind, amount, date, note, lot, power } = entry;
  const sale = kind === 'sale';
  const details = [
    shortDate(date),
    lot && `${format.count(lot.quantity)} × ${format.money(lot.price)}`,
    power && `${format.decimal(kilowattHours(power), 1)} kWh`,
    note,
  ];
  return (
    <ListRow
      icon={sale ? 'arrow-down-left' : 'arrow-up-right'}
      tone={sale ? 'info' : 'warning'}
      title={MONEY_KIND_NAMES[kind]}
      hint={details.filter(Boolean).join(' · ')}
      figure={
        <Text variant="label" tone={sale ? 'primary' : undefined}>
          {format.signedMoney(sale ? amount : -amount)}
        </Text>
      }
      onPress={onPress}
    />
  );
}
