import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Pressable, View } from 'react-native';

import { SetupChangeNotice } from '@/components/incubators/setup-change-notice';
import { TYPE_LOOKS } from '@/components/incubators/type-looks';
import { Field } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { type BoundFieldProps, useBoundField } from '@/components/ui/use-bound-field';
import { cn } from '@/lib/class-names';
import type { SetupChoice } from '@/lib/incubators/incubator-form';
import type { Incubator } from '@/lib/records/incubator';
import { INCUBATOR_TYPE_NAMES, INCUBATOR_TYPES, type IncubatorType } from '@/lib/records/kinds';

interface TypeTileProps {
  type: IncubatorType;
  selected: boolean;
  onPress: () => void;
}

function TypeTile({ type, selected, onPress }: TypeTileProps): ReactElement {
  const { icon, hint } = TYPE_LOOKS[type];
  return (
    <Pressable
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      className={cn(
        'grow basis-[45%] gap-1 rounded-2xl border p-3 active:opacity-70',
        selected ? 'border-primary bg-primary-tint/10' : 'border-border bg-card',
      )}
    >
      <View className="flex-row items-center gap-2">
        <Icon
          name={selected ? 'check-circle' : icon}
          size={18}
          tone={selected ? 'primary' : 'neutral'}
        />
        <Text variant="label" tone={selected ? 'primary' : undefined} className="flex-1">
          {INCUBATOR_TYPE_NAMES[type]}
        </Text>
      </View>
      <Text variant="caption">{hint}</Text>
    </Pressable>
  );
}

interface SetupFieldProps<Values extends FieldValues, Output> extends BoundFieldProps<
  Values,
  Output
> {
  /** The saved incubator that a change here would alter. */
  incubator?: Incubator;
  /** The batch being edited, whose own changes show elsewhere. */
  exceptBatchId?: string;
}

/** An incubator's type and turner, held as one SetupChoice. */
export function SetupField<Values extends FieldValues, Output>({
  incubator,
  exceptBatchId,
  ...bound
}: SetupFieldProps<Values, Output>): ReactElement {
  const { value, onChange, frame } = useBoundField(bound);
  const setup: SetupChoice = value;
  return (
    <>
      <Field {...frame}>
        <View role="radiogroup" aria-label={bound.label} className="flex-row flex-wrap gap-2">
          {INCUBATOR_TYPES.map((type) => (
            <TypeTile
              key={type}
              type={type}
              selected={type === setup.type}
              onPress={() => onChange({ ...setup, type })}
            />
          ))}
        </View>
      </Field>
      {setup.type !== 'automatic' && (
        <SwitchRow
          title="Has an egg turner"
          hint={setup.autoTurn ? 'No turning reminders.' : 'You are reminded to turn by hand.'}
          value={setup.autoTurn}
          onChange={(autoTurn) => onChange({ ...setup, autoTurn })}
          className="min-h-11 p-0"
        />
      )}
      {incubator && (
        <SetupChangeNotice
          incubator={incubator}
          setup={setup}
          exceptBatchId={exceptBatchId}
          onKeepTargets={(keepTargets) => onChange({ ...setup, keepTargets })}
        />
      )}
    </>
  );
}
