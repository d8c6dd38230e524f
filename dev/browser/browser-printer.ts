import type { PrintedDocument, Printer } from '@/lib/services/printer';

interface BrowserPrinter extends Printer {
  printed: PrintedDocument[];
}

/** Prints from a frame of its own. The browser's print dialog also saves a PDF. */
export function createBrowserPrinter(): BrowserPrinter {
  const printed: PrintedDocument[] = [];
  let lastFrame: HTMLIFrameElement | undefined;

  async function print(page: PrintedDocument): Promise<void> {
    const frame = document.createElement('iframe');
    frame.title = page.fileName;
    frame.sandbox.add('allow-same-origin', 'allow-modals');
    frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
    frame.srcdoc = page.html;
    lastFrame?.remove();
    lastFrame = frame;
    await new Promise((resolve) => {
      frame.addEventListener('load', resolve);
      document.body.append(frame);
    });
    printed.push(page);
    frame.contentWindow?.print();
  }

  return { printed, print, sharePdf: print };
}
