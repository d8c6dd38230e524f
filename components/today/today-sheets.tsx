import { lazy, type ReactElement } from 'react';

import type { Batch } from '@/lib/records/batch';

const WeekAheadSheet = lazy(() => import('@/components/today/week-ahead-sheet'));
const IncubatorReadingSheet = lazy(() => import('@/components/today/incubator-reading-sheet'));
const FORMS = {
  candle: lazy(() => import('@/components/candlings/candling-sheet')),
  weigh: lazy(() => import('@/components/weighings/weighing-sheet')),
  hatch: lazy(() => import('@/components/outcomes/outcome-sheet')),
};

export type TodaySheet = 'week' | 'reading' | { kind: keyof typeof FORMS; batch: Batch };

interface TodaySheetsProps {
  sheet: TodaySheet;
  onClose: () => void;
}

export function TodaySheets({ sheet, onClose }: TodaySheetsProps): ReactElement {
  if (sheet === 'week') return <WeekAheadSheet onClose={onClose} />;
  if (sheet === 'reading') return <IncubatorReadingSheet onClose={onClose} />;
  const Form = FORMS[sheet.kind];
  return <Form batch={sheet.batch} onClose={onClose} />;
}
