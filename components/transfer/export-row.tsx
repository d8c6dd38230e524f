import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { FileSheet } from '@/components/transfer/file-sheet';
import { FailureBanner } from '@/components/ui/failure-banner';
import { ListRow } from '@/components/ui/list-row';
import { ProgressBar } from '@/components/ui/progress-bar';
import type { TitleRowProps } from '@/components/ui/title-row';
import { useFarmStore } from '@/context/farm-context';
import { useFormat } from '@/context/format-context';
import { useServices } from '@/context/services-context';
import { useTask } from '@/hooks/use-task';
import { exportFile } from '@/lib/exports/export-file';
import type { ExportedFile, ExportKind } from '@/lib/exports/export-job';
import { paced } from '@/lib/progress';
import type { Batch } from '@/lib/records/batch';

const LOOKS: Record<ExportKind, Omit<TitleRowProps, 'title'>> = {
  batches: { icon: 'egg', tone: 'primary', hint: 'Counts, hatch rates and totals' },
  readings: { icon: 'thermometer', tone: 'info', hint: 'By hand and from loggers' },
  money: { icon: 'credit-card', tone: 'warning', hint: 'Every cost and sale' },
  calendar: { icon: 'calendar', tone: 'accent', hint: 'Candling, lockdown and hatch' },
};

interface ExportRowProps {
  kind: ExportKind;
  title: string;
  batches: readonly Batch[];
}

/** Makes one kind of file when pressed, and offers it. */
export function ExportRow({ kind, title, batches }: ExportRowProps): ReactElement {
  const store = useFarmStore();
  const format = useFormat();
  const { now } = useServices();
  const { run, busy, error } = useTask();
  const [share, setShare] = useState(0);
  const [ready, setReady] = useState<ExportedFile>();

  async function make(): Promise<void> {
    setShare(0);
    setReady(
      await exportFile(kind, { batches, store, format, now: now(), onProgress: paced(setShare) }),
    );
  }

  return (
    <>
      <ListRow
        {...LOOKS[kind]}
        title={title}
        disabled={batches.length === 0}
        onPress={() => void run(make)}
      />
      {busy || error ? (
        <View className="px-4 pb-3">
          {busy ? (
            <ProgressBar label="Making the file" value={share} />
          ) : (
            <FailureBanner message={error} />
          )}
        </View>
      ) : null}
      {ready && <FileSheet {...ready} onClose={() => setReady(undefined)} />}
    </>
  );
}
