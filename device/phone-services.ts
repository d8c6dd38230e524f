import type { Services } from '@/context/services-context';
import { checksum } from '@/device/checksum';
import { DatePicker } from '@/device/date-picker';
import { files } from '@/device/files';
import { installRandomSource, newId } from '@/device/ids';
import { createNotifier } from '@/device/notifier';
import { createPhoneDrive } from '@/device/phone-drive';
import { createPrinter } from '@/device/printer';
import { readRegion } from '@/device/region';
import { storage } from '@/device/storage';

export function createPhoneServices(): Services {
  installRandomSource();
  const region = readRegion();
  return {
    storage,
    now: () => new Date(),
    newId,
    region,
    notifier: createNotifier(),
    files,
    checksum,
    drive: createPhoneDrive(),
    printer: createPrinter(region.locale),
    loadStories: async () => (await import('@/device/phone-stories')).phoneStories,
    DatePicker,
  };
}
