import type { ReactElement } from 'react';

import { Callout } from '@/components/ui/callout';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { useFarm } from '@/context/farm-context';
import { useFormat } from '@/context/format-context';
import { hasTurner, type SetupChoice } from '@/lib/incubators/incubator-form';
import { hasOwnClimate, runningIn } from '@/lib/incubators/machines';
import { consequencesOf } from '@/lib/incubators/wording';
import type { Incubator } from '@/lib/records/incubator';
import { counted } from '@/lib/text';

interface SetupChangeNoticeProps {
  incubator: Incubator;
  setup: SetupChoice;
  exceptBatchId?: string;
  onKeepTargets: (keep: boolean) => void;
}

/** Says what a new type or turner will do to the incubator's batches, before it is saved. */
export function SetupChangeNotice({
  incubator,
  setup,
  exceptBatchId,
  onKeepTargets,
}: SetupChangeNoticeProps): ReactElement | null {
  const farm = useFarm((whole) => whole);
  const format = useFormat();
  const batches = runningIn(farm.batches, incubator.id).filter(({ id }) => id !== exceptBatchId);
  const changed = { ...incubator, type: setup.type || incubator.type, autoTurn: hasTurner(setup) };
  const lines = consequencesOf({ ...farm, batches }, changed, setup.keepTargets, format);
  const ownTargetsAtStake =
    changed.type !== incubator.type &&
    batches.some((batch) => batch.incubator.id === incubator.id && hasOwnClimate(batch.overrides));
  if (lines.length === 0 && !ownTargetsAtStake) return null;

  return (
    <Callout
      tone="warning"
      title={
        lines.length > 0
          ? `This will change ${counted(lines.length, 'batch', 'batches')} in ${incubator.name}`
          : 'Check that your targets suit the new type'
      }
    >
      {lines.map((line, index) => (
        <Text key={index} variant="small">
          {line}
        </Text>
      ))}
      {ownTargetsAtStake && (
        <SwitchRow
          title="Keep my own targets"
          value={setup.keepTargets}
          onChange={onKeepTargets}
          className="min-h-11 p-0"
        />
      )}
    </Callout>
  );
}
