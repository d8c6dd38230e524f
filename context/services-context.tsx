import { type ComponentType, createContext, useContext } from 'react';

import type { Checksum } from '@/lib/services/checksum';
import type { DateRequest } from '@/lib/services/date-picker';
import type { OpenDrive } from '@/lib/services/drive';
import type { Files } from '@/lib/services/files';
import type { Notifier } from '@/lib/services/notifier';
import type { Printer } from '@/lib/services/printer';
import type { Region } from '@/lib/services/region';
import type { KeyValueStorage } from '@/lib/services/storage';
import type { StoriesServices } from '@/lib/services/stories';

/** All that the app needs from outside itself. An entry point builds these and hands them in. */
export interface Services {
  storage: KeyValueStorage;
  now: () => Date;
  newId: () => string;
  region: Region;
  notifier: Notifier;
  files: Files;
  checksum: Checksum;
  /** Null in a build that has no Google client id. */
  drive: OpenDrive | null;
  printer: Printer;
  /** Loaded on first use. Null when the build has no Stories server. */
  loadStories: () => Promise<StoriesServices | null>;
  /** Asks for a date or a time for as long as it is mounted. */
  DatePicker: ComponentType<DateRequest>;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices needs a ServicesContext above it');
  return services;
}
