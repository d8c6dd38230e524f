import type { Bird } from '@/lib/records/bird';
import type { BirdGroup } from '@/lib/records/kinds';

type PresetRow = [
  name: string,
  group: BirdGroup,
  days: [incubation: number, lockdownBefore: number],
  candlingDays: number[],
  tempC: [forcedAir: number, stillAir: number],
  humidity: [incubation: number, lockdown: number],
  brooderC: [start: number, weeklyDrop: number],
  weightLossPercent: number,
];

// docs/birds.md gives each figure's source, and says which are model-estimated.
const ROWS: PresetRow[] = [
  ['Chicken', 'chicken', [21, 3], [7, 14], [37.5, 38.3], [50, 68], [35, 2.8], 14],
  ['Japanese quail', 'quail', [17, 3], [7, 12], [37.6, 38.4], [45, 70], [35, 2.8], 13],
  ['Duck', 'duck', [28, 3], [7, 14, 21], [37.5, 38.3], [55, 75], [32, 2.8], 15],
  ['Muscovy duck', 'duck', [35, 3], [10, 20, 28], [37.5, 38.3], [55, 75], [32, 2.8], 15],
  ['Goose', 'goose', [30, 3], [7, 14, 21], [37.4, 38.4], [50, 75], [32, 2.8], 14],
  ['Turkey', 'turkey', [28, 3], [7, 14, 21], [37.5, 38.3], [55, 72], [35, 2.8], 12],
  ['Bobwhite quail', 'quail', [23, 3], [8, 15], [37.6, 38.4], [55, 70], [35, 2.8], 13],
  ['Button quail', 'quail', [16, 2], [6, 11], [37.5, 38.3], [50, 70], [37, 2.8], 13],
  ['Guinea', 'gamebird', [28, 3], [10, 18], [37.5, 38.3], [55, 72], [35, 2.8], 14],
  ['Peafowl', 'gamebird', [28, 3], [10, 18], [37.5, 38.3], [58, 72], [35, 2.8], 14],
  ['Pheasant', 'gamebird', [24, 3], [8, 15], [37.6, 38.4], [50, 75], [35, 2.8], 14],
  ['Partridge', 'gamebird', [24, 3], [8, 15], [37.6, 38.4], [50, 75], [35, 2.8], 11.5],
  ['Chukar', 'gamebird', [23, 3], [8, 15], [37.5, 38.3], [50, 72], [35, 2.8], 13],
  ['Swan', 'goose', [36, 3], [10, 20, 30], [37.5, 38.3], [50, 75], [32, 2.8], 15],
  ['Pigeon', 'pigeon', [18, 3], [5, 10], [37.8, 38.6], [61, 77], [36, 3], 15],
  ['Dove', 'pigeon', [14, 2], [5, 9], [37.5, 38.3], [58, 72], [36, 3], 15],
  ['Emu', 'ratite', [52, 4], [], [36.2, 36.7], [30, 50], [32, 1.5], 14],
  ['Rhea', 'ratite', [38, 3], [10, 17, 24], [36.4, 36.9], [45, 60], [32, 1.5], 15],
  ['Ostrich', 'ratite', [42, 3], [14, 28], [36.4, 36.9], [25, 40], [32, 1.5], 15],
  ['Finch', 'finch', [14, 2], [5, 9], [37.5, 38.3], [58, 72], [37, 2.5], 15],
  ['Canary', 'finch', [13, 2], [5, 9], [37.8, 38.6], [58, 72], [37, 2.5], 15],
  ['Budgerigar', 'parrot', [18, 3], [6, 12], [37.2, 38], [55, 75], [36.6, 2.5], 16],
  ['Cockatiel', 'parrot', [19, 3], [6, 12], [37.5, 38.3], [55, 75], [36.6, 2.5], 16],
  ['Lovebird', 'parrot', [23, 3], [7, 14], [37.2, 38], [55, 75], [36.6, 2.5], 16],
  ['Macaw', 'parrot', [26, 3], [7, 14, 21], [37.2, 38], [50, 75], [36.6, 2.5], 16],
  ['Cockatoo', 'parrot', [27, 3], [7, 14, 21], [37.2, 38], [50, 75], [36.6, 2.5], 16],
];

const ALTRICIAL_GROUPS: readonly BirdGroup[] = ['pigeon', 'finch', 'parrot'];

function toBird(row: PresetRow): Bird {
  const [name, group, days, candlingDays, tempC, humidity, brooderC, weightLossPercent] = row;
  const altricial = ALTRICIAL_GROUPS.includes(group);
  return {
    // Stored batches hold this id, so renaming a preset needs a migration.
    id: name.toLowerCase().replace(' ', '-'),
    name,
    isCustom: false,
    group,
    chick: altricial ? 'altricial' : 'precocial',
    incubationDays: days[0],
    lockdownDaysBefore: days[1],
    turnStartDay: 1,
    candlingDays,
    tempByType: { forcedAir: tempC[0], stillAir: tempC[1] },
    humidityIncubation: humidity[0],
    humidityLockdown: humidity[1],
    weightLossPercent,
    brooderStartTempC: brooderC[0],
    brooderDropC: brooderC[1],
    brooderFloorC: altricial || group === 'ratite' ? 26 : 21,
  };
}

/** The most commonly hatched come first. */
export const PRESET_BIRDS: readonly Bird[] = ROWS.map(toBird);
