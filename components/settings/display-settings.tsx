import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useSettingsChange } from '@/components/settings/use-settings-change';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Segments } from '@/components/ui/segments';
import { SelectSheet } from '@/components/ui/select-sheet';
import { Text } from '@/components/ui/text';
import { CURRENCY_NAMES } from '@/constants/currencies';
import { useFarm } from '@/context/farm-context';
import { useServices } from '@/context/services-context';

const UNITS = [
  { value: 'C', label: '°C' },
  { value: 'F', label: '°F' },
] as const;

const THEMES = [
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
  { value: 'system', label: 'System' },
] as const;

export function DisplaySettings(): ReactElement {
  const change = useSettingsChange();
  const { region } = useServices();
  const { unit, currency, theme } = useFarm(({ settings }) => settings);
  const [choosing, setChoosing] = useState(false);
  const codes = new Set([currency, region.currency, ...Object.keys(CURRENCY_NAMES)]);

  return (
    <>
      <RowGroup title="Display" icon="eye">
        <ListRow
          title="Temperature"
          trailing={
            <Segments
              role="radio"
              label="Temperature unit"
              options={UNITS}
              value={unit}
              onChange={(value) => change(() => ({ unit: value }))}
              className="w-32"
            />
          }
        />
        <ListRow
          title="Currency"
          hint="Changes the sign, not the amounts"
          value={currency}
          onPress={() => setChoosing(true)}
        />
        <View className="gap-2 p-4">
          <Text className="font-semibold">Theme</Text>
          <Segments
            role="radio"
            label="Theme"
            options={THEMES}
            value={theme}
            onChange={(value) => change(() => ({ theme: value }))}
          />
        </View>
      </RowGroup>
      {choosing && (
        <SelectSheet
          label="Currency"
          options={[...codes].map((code) => ({
            value: code,
            label: code,
            hint: CURRENCY_NAMES[code],
          }))}
          value={currency}
          onChange={(value) => change(() => ({ currency: value }))}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
