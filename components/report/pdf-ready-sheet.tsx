import type { ReactElement } from 'react';

import { FileReadySheet } from '@/components/ui/file-ready-sheet';
import { useServices } from '@/context/services-context';
import type { PrintedDocument } from '@/lib/services/printer';

interface PdfReadySheetProps {
  document: PrintedDocument;
  /** What is inside. */
  hint: string;
  onClose: () => void;
}

export function PdfReadySheet({ document, hint, onClose }: PdfReadySheetProps): ReactElement {
  const { printer } = useServices();
  return (
    <FileReadySheet
      title="Your PDF is ready"
      fileName={document.fileName}
      hint={hint}
      onClose={onClose}
      actions={[
        { label: 'Share or save', icon: 'share-2', onPress: () => printer.sharePdf(document) },
        { label: 'Preview and print', icon: 'printer', onPress: () => printer.print(document) },
      ]}
    />
  );
}
