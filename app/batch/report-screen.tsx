import type { ReactElement } from 'react';

import { MissingBatch } from '@/components/batch/missing-batch';
import { ExportPdfButton } from '@/components/report/export-pdf-button';
import { NoOutcome } from '@/components/report/no-outcome';
import { ReportBody } from '@/components/report/report-body';
import { ErrorState } from '@/components/ui/error-state';
import { Loader } from '@/components/ui/loader';
import { Screen } from '@/components/ui/screen';
import { useReport } from '@/hooks/use-report';
import { useShownFarm } from '@/hooks/use-shown-farm';
import { batchTitle } from '@/lib/farm/names';
import type { Farm } from '@/lib/records/farm';
import { hasOutcome, type HatchedBatch } from '@/lib/report/egg-fates';
import type { RouteProps } from '@/lib/routes';

interface HatchReportProps {
  batch: HatchedBatch;
  farm: Farm;
}

function HatchReport({ batch, farm }: HatchReportProps): ReactElement {
  const { data: report, error, retry } = useReport(batch, farm);
  return (
    <Screen title="Report" right={report && <ExportPdfButton report={report} />}>
      {report && <ReportBody report={report} />}
      {error ? (
        <ErrorState title="The report could not be made" body={error} onRetry={retry} />
      ) : null}
      {!report && !error && <Loader />}
    </Screen>
  );
}

export default function ReportScreen({ route }: RouteProps<'Report'>): ReactElement {
  const farm = useShownFarm();
  const batch = farm.batches.find(({ id }) => id === route.params.batchId);
  if (!batch) return <MissingBatch />;
  if (hasOutcome(batch)) return <HatchReport batch={batch} farm={farm} />;
  return (
    <Screen title="Report" subtitle={batchTitle(batch)}>
      <NoOutcome batch={batch} />
    </Screen>
  );
}
