import { type ReactElement, useState } from 'react';
import { TextInput, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { cn } from '@/lib/class-names';

interface SearchBoxProps {
  /** Such as "Search batches". Also the placeholder. */
  label: string;
  value: string;
  onChange: (text: string) => void;
  className?: string;
}

export function SearchBox({ label, value, onChange, className }: SearchBoxProps): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <View
      className={cn(
        'flex-row items-center rounded-2xl border bg-muted pl-4',
        focused ? 'border-primary' : 'border-border',
        className,
      )}
    >
      <Icon name="search" size={18} tone="muted-foreground" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="min-h-12 min-w-0 flex-1 px-3 text-[16px] text-foreground placeholder:text-muted-foreground web:outline-none web:placeholder-shown:text-foreground"
      />
      {value !== '' && <IconButton icon="x" label="Clear search" onPress={() => onChange('')} />}
    </View>
  );
}
