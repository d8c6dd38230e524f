import { nullIfCancelled } from '@/device/cancellation';
import type { Printer } from '@/lib/services/printer';

// In points. Only iOS takes the margins from here; Android reads the page's own `@page` rule.
const A4 = { width: 595, height: 842 };
const LETTER = { width: 612, height: 792 };
const MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

export function createPrinter(locale: string): Printer {
  const paper = /-(US|CA|MX|PH)\b/.test(locale) ? LETTER : A4;
  // Unless given a zoom, Android enlarges the page's text with the phone's text size.
  const page = { ...paper, margins: MARGINS, textZoom: 100 };
  return {
    async print({ html }) {
      const { printAsync } = await import('expo-print');
      await printAsync({ html, ...page }).catch(nullIfCancelled);
    },

    async sharePdf({ fileName, html }) {
      const { File, Paths } = await import('expo-file-system');
      const { printToFileAsync } = await import('expo-print');
      const { shareAsync } = await import('expo-sharing');
      const { uri } = await printToFileAsync({ html, ...page });
      const named = new File(Paths.cache, fileName);
      await new File(uri).move(named, { overwrite: true });
      await shareAsync(named.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
    },
  };
}
