import { notify } from '@/components/ui/toast';
import { useFarmStore } from '@/context/farm-context';
import { updateSettings } from '@/lib/farm/edits';
import type { Settings } from '@/lib/records/settings';

type SettingsEdit = (settings: Settings) => Partial<Settings>;

/** For controls that save at once. After a failed save the control still shows the stored value. */
export function useSettingsChange(): (edit: SettingsEdit) => void {
  const store = useFarmStore();
  return (edit) =>
    void store.change((farm) => updateSettings(farm, edit(farm.settings))).catch(notify.failure);
}
