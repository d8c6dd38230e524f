import { type ReactElement, useState } from 'react';

import { PdfReadySheet } from '@/components/report/pdf-ready-sheet';
import { Button } from '@/components/ui/button';
import { useFormat } from '@/context/format-context';
import { useToday } from '@/context/today-context';
import type { BatchReport } from '@/lib/report/batch-report';
import { reportDocument } from '@/lib/report/report-document';

interface ExportPdfButtonProps {
  report: BatchReport;
}

export function ExportPdfButton({ report }: ExportPdfButtonProps): ReactElement {
  const format = useFormat();
  const today = useToday();
  const [ready, setReady] = useState(false);
  return (
    <>
      <Button
        label="Export PDF"
        icon="file-text"
        variant="soft"
        size="sm"
        onPress={() => setReady(true)}
      />
      {ready && (
        <PdfReadySheet
          document={reportDocument(report, format, today)}
          hint={
            report.batch.money.length > 0
              ? 'The whole report, with costs and profit'
              : 'The whole report'
          }
          onClose={() => setReady(false)}
        />
      )}
    </>
  );
}
