import type { ReactElement, ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { ChoiceField } from '@/components/ui/choice-field';
import { NumberField } from '@/components/ui/number-field';
import { SectionCard } from '@/components/ui/section-card';
import { TextField } from '@/components/ui/text-field';
import { useFormat } from '@/context/format-context';
import type { BirdValues } from '@/lib/birds/bird-form';
import { wholeField } from '@/lib/forms/fields';
import type { Bird } from '@/lib/records/bird';
import { LIMITS } from '@/lib/records/kinds';
import { dayNumbers, lockdownDayOf } from '@/lib/schedule/plan';

const PAIRS = 'flex-row flex-wrap gap-3';
const DAYS_BEFORE = dayNumbers(
  LIMITS.lockdownDaysBefore.min,
  LIMITS.lockdownDaysBefore.max,
).reverse();

interface BirdFieldsProps {
  control: Control<BirdValues, unknown, Bird>;
  /** Stands under the days that it follows from. */
  preview: ReactNode;
}

export function BirdFields({ control, preview }: BirdFieldsProps): ReactElement {
  const format = useFormat();
  const [typedDays, basis] = useWatch({ control, name: ['incubationDays', 'basis'] });
  const days =
    wholeField(format, LIMITS.incubationDays).safeParse(typedDays).data ?? basis.incubationDays;
  const half = { control, className: 'grow basis-36' };
  const degrees = { ...half, unit: format.unitSign };
  const percent = { ...half, unit: '%' };

  return (
    <>
      <SectionCard title="Days" subtitle="The set date is day 1" icon="clock">
        <View className={PAIRS}>
          <NumberField {...half} whole name="incubationDays" label="Incubation days" />
          <NumberField {...half} whole name="turnStartDay" label="First turning day" />
        </View>
        <ChoiceField
          control={control}
          name="lockdownDaysBefore"
          label="Lockdown day"
          variant="segments"
          options={DAYS_BEFORE.map((before) => ({
            value: `${before}`,
            label: `${lockdownDayOf({ incubationDays: days, lockdownDaysBefore: before })}`,
          }))}
          hint="Turning stops and the humidity goes up."
        />
        <TextField
          optional
          control={control}
          name="candlingDays"
          label="Candling days"
          keyboardType="numbers-and-punctuation"
          hint="Such as 7, 14. Leave it empty if the shell is too dark."
        />
      </SectionCard>
      {preview}
      <SectionCard title="Targets" icon="thermometer" tone="info">
        <View className={PAIRS}>
          <NumberField
            {...degrees}
            name="forcedAir"
            label="Forced air"
            hint="Also cabinet, automatic."
          />
          <NumberField
            {...degrees}
            name="stillAir"
            label="Still air"
            hint="At the top of the eggs."
          />
          <NumberField {...percent} whole name="humidityIncubation" label="Humidity" />
          <NumberField {...percent} whole name="humidityLockdown" label="Lockdown humidity" />
          <NumberField
            {...percent}
            name="weightLossPercent"
            label="Weight loss"
            hint="What an egg should lose by full term."
          />
        </View>
      </SectionCard>
      <SectionCard title="Brooder" icon="lamp" tone="warning">
        <View className={PAIRS}>
          <NumberField {...degrees} name="brooderStartTempC" label="First week" />
          <NumberField {...degrees} name="brooderDropC" label="Weekly drop" />
        </View>
      </SectionCard>
    </>
  );
}
