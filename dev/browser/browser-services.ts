import './preview-controls';

import type { Services } from '@/context/services-context';
import { checksum } from '@/device/checksum';
import { newId } from '@/device/ids';
import { readRegion } from '@/device/region';

import { createBrowserDrive } from './browser-drive';
import { createBrowserFiles } from './browser-files';
import { createBrowserNotifier } from './browser-notifier';
import { createBrowserPrinter } from './browser-printer';
import { chooseStorage } from './choose-storage';
import { LazyDatePicker } from './lazy-date-picker';

/** The real service wherever it works in a browser, and a stand-in where it cannot. */
export function createBrowserServices(): Services {
  const switches = new URLSearchParams(window.location.search);
  const { name, storage } = chooseStorage(switches);
  const notifier = createBrowserNotifier(name, switches.get('notifications') === 'denied');
  const printer = createBrowserPrinter();

  window.preview = {
    storage,
    pendingNotices: notifier.pending,
    tapNotice: notifier.tap,
    printed: printer.printed,
  };

  return {
    storage,
    now: () => new Date(),
    newId,
    region: readRegion(),
    notifier,
    files: createBrowserFiles(name),
    checksum,
    drive: createBrowserDrive(switches),
    printer,
    loadStories: async () =>
      (await import('../stories/browser-stories')).createBrowserStories(switches),
    DatePicker: LazyDatePicker,
  };
}
