import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';

interface LogButtonsProps {
  batchId: string;
  hasLoggerData: boolean;
  /** Offers a first weighing. */
  onWeigh?: () => void;
}

export function LogButtons({ batchId, hasLoggerData, onWeigh }: LogButtonsProps): ReactElement {
  const navigation = useNavigation();
  const look = { variant: 'outline', size: 'sm', className: 'max-w-full grow' } as const;
  return (
    <View className="flex-row flex-wrap gap-2">
      {onWeigh && <Button {...look} label="Weigh eggs" icon="scales" onPress={onWeigh} />}
      <Button
        {...look}
        label={hasLoggerData ? 'Import logger file or remove data' : 'Import logger file'}
        icon="download"
        onPress={() => navigation.navigate('Import', { kind: 'logger', batchId })}
      />
    </View>
  );
}
