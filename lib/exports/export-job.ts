import type { Progress } from '@/lib/progress';
import type { Batch } from '@/lib/records/batch';
import type { OutgoingFile } from '@/lib/services/files';
import type { FarmStore } from '@/lib/store/farm-store';
import type { Format } from '@/lib/units/format';

export type ExportKind = 'batches' | 'readings' | 'money' | 'calendar';

export interface ExportJob {
  batches: readonly Batch[];
  store: FarmStore;
  format: Format;
  now: Date;
  onProgress: Progress;
}

export interface ExportedFile {
  file: OutgoingFile;
  /** "12 rows". */
  contents: string;
}
