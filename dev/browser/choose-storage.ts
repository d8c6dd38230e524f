import { storage as asyncStorage } from '@/device/storage';
import type { KeyValueStorage } from '@/lib/services/storage';

import { withSampleFarm } from '../sample/sample-storage';
import { createIndexedStorage } from './indexed-storage';

interface ChosenStorage {
  /** Also keeps this farm's snapshot and notices apart from the others'. */
  name: string;
  storage: KeyValueStorage;
}

/** `?demo` opens the sample farm, and `?store=<name>` a roomy store of its own. */
export function chooseStorage(switches: URLSearchParams): ChosenStorage {
  if (switches.has('demo'))
    return { name: 'demo', storage: withSampleFarm(createIndexedStorage('demo')) };

  const name = switches.get('store');
  if (name) return { name: `store-${name}`, storage: createIndexedStorage(`store-${name}`) };

  return { name: 'default', storage: asyncStorage };
}
