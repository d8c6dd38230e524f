import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { FigureBox } from '@/components/ui/figure-box';
import { RowGroup } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';
import { TileGrid } from '@/components/ui/tile-grid';
import type { Tone } from '@/constants/palette';
import { useFormat } from '@/context/format-context';
import type { Preview } from '@/lib/import/importer';
import { rowNumbers, rowsWith, type Verdict } from '@/lib/import/row-notes';

const FIRST_NOTES = 6;
const MORE_NOTES = 40;

const VERDICTS: { verdict: Verdict; word: string; tone: Tone }[] = [
  { verdict: 'refused', word: 'refused', tone: 'danger' },
  { verdict: 'skipped', word: 'skipped', tone: 'warning' },
  { verdict: 'partial', word: 'read in part', tone: 'info' },
];

interface RowTallyProps {
  preview: Preview;
  takenLabel: string;
}

/** How many rows are taken, skipped and refused, and why. */
export function RowTally({ preview: { taken, notes }, takenLabel }: RowTallyProps): ReactElement {
  const { count } = useFormat();
  const [shown, setShown] = useState(FIRST_NOTES);
  const figures: [string, number, Tone][] = [
    [takenLabel, taken, 'primary'],
    ['Skipped', rowsWith('skipped', notes), 'warning'],
    ['Refused', rowsWith('refused', notes), 'danger'],
  ];
  const ordered = VERDICTS.flatMap((look) =>
    notes.filter(({ verdict }) => verdict === look.verdict).map((note) => ({ note, ...look })),
  );

  return (
    <>
      <TileGrid>
        {figures.map(([label, rows, tone]) => (
          <FigureBox
            key={label}
            label={label}
            value={count(rows)}
            tone={rows > 0 ? tone : 'neutral'}
          />
        ))}
      </TileGrid>
      {notes.length > 0 && (
        <RowGroup>
          {ordered.slice(0, shown).map(({ note, word, tone }) => (
            <View key={note.reason} className="gap-1 px-4 py-3">
              <View className="flex-row flex-wrap items-center gap-2">
                <Badge label={`${count(note.count)} ${word}`} tone={tone} />
                <Text variant="label" className="max-w-full">
                  {rowNumbers(note, count)}
                </Text>
              </View>
              <Text variant="small">{note.reason}</Text>
              {note.detail ? <Text variant="caption">{note.detail}</Text> : null}
            </View>
          ))}
          {notes.length > shown && (
            <Button
              label="Show more reasons"
              variant="ghost"
              onPress={() => setShown(shown + MORE_NOTES)}
            />
          )}
        </RowGroup>
      )}
    </>
  );
}
