import { useFormat } from '@/context/format-context';
import { type Loaded, useLog } from '@/hooks/use-logs';
import type { Farm } from '@/lib/records/farm';
import { type BatchReport, reportOn } from '@/lib/report/batch-report';
import type { HatchedBatch } from '@/lib/report/egg-fates';

/** Waits for every log: a report made from some of them could blame the wrong thing. */
export function useReport(batch: HatchedBatch, farm: Farm): Loaded<BatchReport> {
  const format = useFormat();
  const readings = useLog('readings', batch.id);
  const intervals = useLog('intervals', batch.id);
  const weighings = useLog('weighings', batch.id);
  const logs = readings.data &&
    intervals.data &&
    weighings.data && {
      readings: readings.data,
      intervals: intervals.data,
      weighings: weighings.data,
    };
  return {
    data: logs && reportOn(batch, farm, logs, format),
    error: readings.error ?? intervals.error ?? weighings.error,
    retry: () => [readings, intervals, weighings].forEach(({ retry }) => retry()),
  };
}
