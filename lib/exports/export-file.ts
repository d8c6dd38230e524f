import { toCalendarDate } from '@/lib/dates/calendar';
import type { ExportedFile, ExportJob, ExportKind } from '@/lib/exports/export-job';
import { batchTitle } from '@/lib/farm/names';
import { fileStem } from '@/lib/print/file-name';
import { compareText } from '@/lib/text';

/** Loads the library that the file needs only now. */
export async function exportFile(kind: ExportKind, request: ExportJob): Promise<ExportedFile> {
  const batches = [...request.batches].sort((a, b) => compareText(a.setDate, b.setDate));
  const [first, second] = batches;
  const subject =
    first && !second ? [batchTitle(first), first.setDate] : [toCalendarDate(request.now)];
  const stem = fileStem('pipday', kind, ...subject);
  const job = { ...request, batches };
  if (kind === 'calendar') {
    const { calendarFile } = await import('@/lib/exports/calendar-file');
    return calendarFile(`${stem}.ics`, job);
  }
  const { spreadsheetFile } = await import('@/lib/exports/spreadsheets');
  return spreadsheetFile(kind, `${stem}.csv`, job);
}
