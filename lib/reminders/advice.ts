import { heatOn } from '@/lib/brooders/heat-plan';
import { incubatorName } from '@/lib/farm/names';
import type { Batch } from '@/lib/records/batch';
import type { Brooder } from '@/lib/records/brooder';
import type { Incubator } from '@/lib/records/incubator';
import type { Chore } from '@/lib/schedule/chores';
import { planOf } from '@/lib/schedule/plan';
import { hatchWindow } from '@/lib/schedule/status';
import type { Format } from '@/lib/units/format';

function lockdownAdvice(batch: Batch, incubators: readonly Incubator[], format: Format): string {
  const { tempC, humidity } = planOf(batch).lockdown;
  // Other batches may share the turner, so the eggs come off it rather than it being switched off.
  const stop = batch.incubator.autoTurn ? 'Take the eggs off the turner' : 'Stop turning the eggs';
  const move = batch.hatcher
    ? ` and move them to ${incubatorName(incubators, batch.hatcher.id)}`
    : '';
  return `${stop}${move}. Hold ${format.temperature(tempC)} and ${humidity} % humidity, and keep the lid shut.`;
}

export function batchAdvice(
  { kind, day }: Chore,
  batch: Batch,
  incubators: readonly Incubator[],
  format: Format,
): string {
  switch (kind) {
    case 'lockdown':
      return lockdownAdvice(batch, incubators, format);
    case 'hatch':
      return `Chicks are expected ${hatchWindow(planOf(batch))}. Keep the lid shut and give them time.`;
    case 'candle':
      return `Day ${day}. Count the eggs that are developing, and take out any that are not.`;
    case 'weigh':
      return `Day ${day}. Their weight shows whether the humidity is right.`;
    default:
      return 'Eggs need at least three turns a day.';
  }
}

export function brooderAdvice({ day, date }: Chore, brooder: Brooder, format: Format): string {
  const care =
    brooder.bird.chick === 'altricial'
      ? 'see that the chicks are being fed'
      : 'top up water and feed';
  return `Day ${day}. Aim for ${format.temperature(heatOn(brooder, date))}, and ${care}.`;
}
