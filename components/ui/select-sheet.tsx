import { type ReactElement, useState } from 'react';
import { FlatList, View } from 'react-native';

import { Choice } from '@/components/ui/choice';
import { EmptyState } from '@/components/ui/empty-state';
import type { PickerProps } from '@/components/ui/option';
import { RadioRow } from '@/components/ui/radio-row';
import { SearchBox } from '@/components/ui/search-box';
import { Sheet } from '@/components/ui/sheet';
import { matchesSearch } from '@/lib/text';

const MOST_WITHOUT_SEARCH = 7;
const FIRST_ROWS = 30;

interface SelectSheetProps<Value extends string> extends Omit<PickerProps<Value>, 'className'> {
  onClose: () => void;
}

/** Picks one option and closes. A long list gets a search box. */
export function SelectSheet<Value extends string>({
  label,
  options,
  value,
  onChange,
  onClose,
}: SelectSheetProps<Value>): ReactElement {
  const [query, setQuery] = useState('');

  function pick(picked: Value): void {
    onClose();
    onChange(picked);
  }

  if (options.length <= MOST_WITHOUT_SEARCH) {
    return (
      <Sheet title={label} onClose={onClose}>
        <Choice variant="cards" label={label} options={options} value={value} onChange={pick} />
      </Sheet>
    );
  }

  const found = options.filter((option) => matchesSearch(query, [option.label, option.hint]));
  return (
    <Sheet title={label} onClose={onClose} scroll={false}>
      <SearchBox label="Search" value={query} onChange={setQuery} className="mx-5 mb-3" />
      {found.length === 0 ? (
        <EmptyState
          icon="search"
          title="Nothing matches"
          body="Check the spelling, or try fewer letters."
        />
      ) : (
        <View role="radiogroup" aria-label={label} className="flex-1">
          <FlatList
            data={found}
            initialNumToRender={FIRST_ROWS}
            keyExtractor={(option) => option.value}
            keyboardShouldPersistTaps="handled"
            renderItem={({ item }) => (
              <RadioRow
                option={item}
                selected={item.value === value}
                onPress={() => pick(item.value)}
                className="mx-5 mb-2"
              />
            )}
          />
        </View>
      )}
    </Sheet>
  );
}
