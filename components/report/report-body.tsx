import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ProfitSteps } from '@/components/money/profit-steps';
import { BrooderButton } from '@/components/report/brooder-button';
import { ChangesList } from '@/components/report/changes-list';
import { ConditionsCard } from '@/components/report/conditions-card';
import { DiagnosisCard } from '@/components/report/diagnosis-card';
import { EggFatesCard } from '@/components/report/egg-fates-card';
import { TrendCard } from '@/components/report/trend-card';
import { useOpenBatch } from '@/components/report/use-open-batch';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { FigureBox } from '@/components/ui/figure-box';
import { HighlightCard } from '@/components/ui/highlight-card';
import { TileGrid } from '@/components/ui/tile-grid';
import { useFormat } from '@/context/format-context';
import { batchTitle } from '@/lib/farm/names';
import type { BatchReport } from '@/lib/report/batch-report';

const RATE_TONES = ['primary', 'accent', 'info'] as const;

interface ReportBodyProps {
  report: BatchReport;
}

export function ReportBody({ report }: ReportBodyProps): ReactElement {
  const { batch, details, rates, fates, diagnosis, conditions, trend } = report;
  const format = useFormat();
  const navigation = useNavigation();
  const openBatch = useOpenBatch(batch.id);
  return (
    <>
      <HighlightCard
        icon="chick"
        label={batchTitle(batch)}
        value={format.count(batch.outcome.hatched)}
        unit={`of ${format.count(batch.eggsSet)} hatched`}
        caption={details}
      />
      <TileGrid>
        {rates.map((rate, index) => (
          <FigureBox key={rate.label} {...rate} tone={RATE_TONES[index]} className="px-1" />
        ))}
      </TileGrid>
      <View className="gap-2">
        <BrooderButton batch={batch} />
        <View className="flex-row flex-wrap gap-2">
          <Button
            label="Share as story"
            icon="message-circle"
            variant="outline"
            size="sm"
            className="grow px-2"
            onPress={() => navigation.navigate('StoryEditor', { batchId: batch.id })}
          />
          <Button
            label="Open batch"
            icon="egg"
            variant="outline"
            size="sm"
            className="grow px-2"
            onPress={openBatch}
          />
        </View>
      </View>
      <EggFatesCard fates={fates} />
      {batch.money.length > 0 && <ProfitSteps batch={batch} />}
      <DiagnosisCard diagnosis={diagnosis} />
      {diagnosis.changes.length > 0 && <ChangesList changes={diagnosis.changes} />}
      <ConditionsCard conditions={conditions} />
      <TrendCard batch={batch} trend={trend} />
      {batch.money.length === 0 && (
        <EmptyState
          compact
          icon="layers"
          title="No costs or sales yet"
          body="Add them to see the cost per chick and the profit."
          action={{ label: 'Add costs and sales', onPress: () => openBatch('money') }}
        />
      )}
    </>
  );
}
