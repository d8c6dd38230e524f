import { allBirds } from '@/lib/birds/catalogue';
import { cellText } from '@/lib/csv/cell-text';
import type { Answers } from '@/lib/import/importer';
import { batchFromRow, type Stamps } from '@/lib/past-hatches/batch-from-row';
import { HatchRow } from '@/lib/past-hatches/hatch-row';
import { birdNamed, matchId, newIncubator } from '@/lib/past-hatches/matching';
import type { Batch } from '@/lib/records/batch';
import type { Farm } from '@/lib/records/farm';
import type { Incubator } from '@/lib/records/incubator';
import type { Format } from '@/lib/units/format';

export interface Destination extends Stamps {
  farm: Farm;
  format: Format;
}

/** Makes batches from rows, with the birds and incubators that the keeper matched. */
export class BatchMaker {
  private readonly newIncubators = new Map<string, Incubator>();

  constructor(
    private readonly values: Answers,
    private readonly destination: Destination,
  ) {}

  /** Undefined when the row's bird is to be left out. */
  make(row: HatchRow): Batch | undefined {
    const birds = allBirds(this.destination.farm.birds);
    const answer = this.values[matchId('bird', row.cell('bird'))];
    const bird = birds.find(({ id }) => id === answer);
    if (!bird) return undefined;
    // "Silkie", once matched to Chicken, lives on as the breed.
    const breed = birdNamed(birds, cellText(row.cell('bird'))) ? undefined : row.text('bird');
    return batchFromRow(row, { bird, breed, incubator: this.incubator(row) }, this.destination);
  }

  /** The new incubators that these batches use, each with room for its largest. */
  incubatorsFor(batches: readonly Batch[]): Incubator[] {
    return [...this.newIncubators.values()].flatMap((incubator) => {
      const own = batches.filter((batch) => batch.incubator.id === incubator.id);
      return own.length > 0
        ? { ...incubator, capacity: Math.max(...own.map(({ eggsSet }) => eggsSet)) }
        : [];
    });
  }

  private incubator(row: HatchRow): Incubator {
    const { farm, newId } = this.destination;
    const key = matchId('incubator', row.cell('incubator'));
    const known =
      farm.incubators.find(({ id }) => id === this.values[key]) ?? this.newIncubators.get(key);
    if (known) return known;
    const added = newIncubator(row.text('incubator') ?? '', this.values[key], newId());
    this.newIncubators.set(key, added);
    return added;
  }
}
