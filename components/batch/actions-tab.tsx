import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { EndingRows } from '@/components/batch/ending-rows';
import { HatchRows } from '@/components/batch/hatch-rows';
import { BatchExportRows } from '@/components/transfer/batch-export-rows';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { useBatchStatus } from '@/hooks/use-batch';
import type { Batch } from '@/lib/records/batch';

interface ActionsTabProps {
  batch: Batch;
}

export default function ActionsTab({ batch }: ActionsTabProps): ReactElement {
  const navigation = useNavigation();
  const status = useBatchStatus(batch);
  return (
    <View className="gap-6">
      {status !== 'planned' && status !== 'abandoned' && <HatchRows batch={batch} />}
      <RowGroup title="Plan" icon="calendar">
        <ListRow
          icon="edit-2"
          title="Edit batch"
          hint="Dates, eggs, incubator and targets"
          onPress={() => navigation.navigate('EditBatch', { batchId: batch.id })}
        />
        <ListRow
          icon="repeat"
          title="Repeat batch"
          hint="Set more eggs the same way"
          onPress={() => navigation.navigate('NewBatch', { repeatOf: batch.id })}
        />
      </RowGroup>
      <BatchExportRows batch={batch} />
      <EndingRows batch={batch} />
    </View>
  );
}
