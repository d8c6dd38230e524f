import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { useFarm, useFarmStore } from '@/context/farm-context';
import type { Farm } from '@/lib/records/farm';

/** The farm, held still while the screen is out of sight, so that its sums slow no save. */
export function useShownFarm(): Farm {
  const store = useFarmStore();
  const focused = useIsFocused();
  const [held, setHeld] = useState(() => store.state.getState().farm);
  const farm = useFarm((latest) => (focused ? latest : held));
  if (farm !== held) setHeld(farm);
  return farm;
}
