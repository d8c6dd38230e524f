import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DetailRow } from '@/components/ui/detail-row';
import { FigureBox } from '@/components/ui/figure-box';
import { SectionCard } from '@/components/ui/section-card';
import { useFormat } from '@/context/format-context';
import { financesOf, totalOfKind } from '@/lib/money/finances';
import type { Batch } from '@/lib/records/batch';
import { COST_KINDS, MONEY_KIND_NAMES } from '@/lib/records/kinds';
import { counted } from '@/lib/text';

interface ProfitStepsProps {
  batch: Batch;
}

export function ProfitSteps({ batch }: ProfitStepsProps): ReactElement {
  const { money, signedMoney, percent } = useFormat();
  const { cost, revenue, profit, costPerChick, roiPercent } = financesOf(batch);
  const costs = COST_KINDS.filter((kind) => totalOfKind(batch.money, kind) > 0).map(
    (kind) => `${MONEY_KIND_NAMES[kind]} ${money(totalOfKind(batch.money, kind))}`,
  );
  const sales = batch.money.filter(({ kind }) => kind === 'sale').length;
  const noChicks = batch.abandonedOn ? 'None hatched' : 'Known once the hatch is recorded';
  const steps = [
    { label: 'What it cost', value: money(cost), hint: costs.join(' + ') || 'No costs yet' },
    {
      label: 'What it brought in',
      value: money(revenue),
      hint: sales ? counted(sales, 'sale') : 'No sales yet',
    },
    {
      label: 'Each chick cost',
      value: money(costPerChick),
      hint: batch.outcome ? `${money(cost)} ÷ ${batch.outcome.hatched} hatched` : noChicks,
    },
    {
      label: 'Return on cost (ROI)',
      value: percent(roiPercent),
      hint: `(${money(revenue)} − ${money(cost)}) ÷ ${money(cost)} × 100`,
    },
  ];
  return (
    <SectionCard title="How it adds up" subtitle="Profit, step by step" icon="layers" tone="accent">
      <View className="gap-3">
        {steps.map((step, index) => (
          <DetailRow key={step.label} {...step} label={`${index + 1}. ${step.label}`} />
        ))}
      </View>
      <FigureBox
        label={profit < 0 ? 'Result: a loss' : 'Result'}
        tone={profit < 0 ? 'danger' : 'primary'}
        icon={profit < 0 ? 'trending-down' : 'trending-up'}
        value={signedMoney(profit)}
        caption={`${money(revenue)} − ${money(cost)}`}
      />
    </SectionCard>
  );
}
