import { useNavigation } from '@react-navigation/native';

import type { BatchTab } from '@/lib/routes';

/** Returns to the batch when the report was opened from it, so the two never pile up. */
export function useOpenBatch(batchId: string): (tab?: BatchTab) => void {
  const navigation = useNavigation();
  return (tab) => navigation.navigate('Batch', { batchId, tab }, { pop: true });
}
