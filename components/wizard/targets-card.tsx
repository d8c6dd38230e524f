import { type ReactElement, useState } from 'react';

import { Callout } from '@/components/ui/callout';
import { FigureBox } from '@/components/ui/figure-box';
import { SectionCard } from '@/components/ui/section-card';
import { Text } from '@/components/ui/text';
import { TileGrid } from '@/components/ui/tile-grid';
import { TargetsSheet } from '@/components/wizard/targets-sheet';
import type { DraftProps } from '@/components/wizard/use-batch-editor';
import { dropsOverrides } from '@/lib/batches/draft';
import { targetValues } from '@/lib/batches/targets-form';
import { incubatorName } from '@/lib/farm/names';
import type { Batch } from '@/lib/records/batch';
import { INCUBATOR_TYPE_NAMES } from '@/lib/records/kinds';
import { planOf } from '@/lib/schedule/plan';

export function TargetsCard({ editor, draft }: DraftProps): ReactElement {
  const [adjusting, setAdjusting] = useState(false);
  const { farm, format } = editor.context;
  const { bird, incubator, hatcher } = draft;
  const shown = targetValues(draft, format);
  const figures = [
    ['tempC', 'Temperature', format.unitSign, 'warning'],
    ['incubationDays', 'Incubation', 'days', 'primary'],
    ['humidity', 'Humidity', '%', 'info'],
    ['lockdownHumidity', 'At lockdown', '%', 'accent'],
  ] as const;

  function adopt(overrides: Batch['overrides']): void {
    editor.update({ own: { overrides, birdId: bird.id, type: incubator.type } });
  }

  return (
    <SectionCard
      title="Targets"
      subtitle={`${bird.name}, ${INCUBATOR_TYPE_NAMES[incubator.type].toLowerCase()}`}
      icon="thermometer"
      action={{ label: 'Adjust', onPress: () => setAdjusting(true) }}
    >
      <TileGrid>
        {figures.map(([name, label, unit, tone]) => (
          <FigureBox
            key={name}
            label={label}
            value={shown[name]}
            unit={unit}
            tone={tone}
            caption={draft.overrides[name] === undefined ? undefined : 'Your own'}
            className="basis-[45%]"
          />
        ))}
      </TileGrid>
      {incubator.type === 'stillAir' && (
        <Text variant="muted">Measure the temperature level with the top of the eggs.</Text>
      )}
      {hatcher && (
        <Text variant="muted">
          From lockdown: {format.temperature(planOf(draft).lockdown.tempC)} in{' '}
          {incubatorName(farm.incubators, hatcher.id)}.
        </Text>
      )}
      {dropsOverrides(editor.values) && (
        <Callout
          tone="warning"
          title="Back to the usual targets"
          body="Your own were chosen for another bird or type of incubator, and may not suit this one."
          action={{ label: 'Use mine again', onPress: () => adopt(editor.values.own.overrides) }}
        />
      )}
      {adjusting && (
        <TargetsSheet draft={draft} onChange={adopt} onClose={() => setAdjusting(false)} />
      )}
    </SectionCard>
  );
}
