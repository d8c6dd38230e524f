import { CommonActions, useNavigation } from '@react-navigation/native';
import { lazy, type ReactElement, Suspense } from 'react';

import { BatchFooter, stepsAtHand } from '@/components/batch/batch-footer';
import { BatchSummary } from '@/components/batch/batch-summary';
import { MissingBatch } from '@/components/batch/missing-batch';
import { TableTab } from '@/components/batch/table-tab';
import { CandlingTab } from '@/components/candlings/candling-tab';
import { Loader } from '@/components/ui/loader';
import type { Option } from '@/components/ui/option';
import { Screen } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { Segments } from '@/components/ui/segments';
import { useFarm } from '@/context/farm-context';
import { useFormat } from '@/context/format-context';
import { useToday } from '@/context/today-context';
import { useBatch, useBatchStatus } from '@/hooks/use-batch';
import { batchTitle, birdAndBreed, machineNameOn } from '@/lib/farm/names';
import type { Batch } from '@/lib/records/batch';
import type { BatchTab, RouteProps } from '@/lib/routes';

const ActionsTab = lazy(() => import('@/components/batch/actions-tab'));
const LogTab = lazy(() => import('@/components/readings/log-tab'));
const MoneyTab = lazy(() => import('@/components/money/money-tab'));

const TABS: Option<BatchTab>[] = [
  { value: 'table', label: 'Table' },
  { value: 'log', label: 'Log' },
  { value: 'candling', label: 'Candling' },
  { value: 'money', label: 'Money' },
  { value: 'actions', label: 'Actions' },
];

interface BatchViewProps {
  batch: Batch;
  tab: BatchTab;
}

function TabBody({ batch, tab }: BatchViewProps): ReactElement {
  if (tab === 'table') return <TableTab batch={batch} />;
  if (tab === 'log') return <LogTab batch={batch} />;
  return (
    <ScrollBody className="p-4 pb-8 pt-3">
      {tab === 'candling' && <CandlingTab batch={batch} />}
      {tab === 'money' && <MoneyTab batch={batch} />}
      {tab === 'actions' && <ActionsTab batch={batch} />}
    </ScrollBody>
  );
}

function BatchView({ batch, tab }: BatchViewProps): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const format = useFormat();
  const machine = useFarm(({ incubators }) => machineNameOn(incubators, batch, today));
  const steps = stepsAtHand(tab, useBatchStatus(batch));
  const facts = [batch.name && birdAndBreed(batch), format.counted(batch.eggsSet, 'egg'), machine];
  return (
    <Screen
      title={batchTitle(batch)}
      subtitle={facts.filter(Boolean).join(' · ')}
      scroll={false}
      toolbar={
        <>
          <BatchSummary batch={batch} />
          <Segments
            label="Batch sections"
            options={TABS}
            value={tab}
            onChange={(next) => navigation.dispatch(CommonActions.setParams({ tab: next }))}
          />
        </>
      }
      footer={steps.length > 0 && <BatchFooter batch={batch} steps={steps} />}
    >
      <Suspense key={tab} fallback={<Loader />}>
        <TabBody batch={batch} tab={tab} />
      </Suspense>
    </Screen>
  );
}

export default function BatchScreen({ route: { params } }: RouteProps<'Batch'>): ReactElement {
  const batch = useBatch(params.batchId);
  if (!batch) return <MissingBatch />;
  return <BatchView key={batch.id} batch={batch} tab={params.tab ?? 'table'} />;
}
