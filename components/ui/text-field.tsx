import { type ReactElement, useId, useRef } from 'react';
import type { FieldValues } from 'react-hook-form';
import { type TextInput, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { Input, type InputProps } from '@/components/ui/input';
import { type BoundFieldProps, useBoundField } from '@/components/ui/use-bound-field';
import { matchesSearch } from '@/lib/text';

const MOST_SUGGESTIONS = 4;

function suggestionsFor(text: string, known: readonly string[]): string[] {
  if (known.includes(text)) return [];
  return known.filter((word) => matchesSearch(text, [word])).slice(0, MOST_SUGGESTIONS);
}

export interface TextFieldProps<Values extends FieldValues, Output>
  extends
    BoundFieldProps<Values, Output>,
    Omit<InputProps, 'value' | 'onChangeText' | 'onFocus' | 'onBlur' | 'invalid' | 'ref'> {
  /** Shows "12 / 80". Longer text is kept, and the schema says that it is too long. */
  counter?: number;
  /** Earlier entries, offered as chips and narrowed by what is typed. */
  suggestions?: readonly string[];
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  optional,
  className,
  counter,
  suggestions = [],
  ...inputProps
}: TextFieldProps<Values, Output>): ReactElement {
  const input = useRef<TextInput>(null);
  const noteId = useId();
  const { value, onChange, onBlur, invalid, reveal, frame } = useBoundField(
    { control, name, label, hint, optional, className },
    input,
  );
  const text: string = value ?? '';
  const offered = suggestionsFor(text, suggestions);

  return (
    <Field
      {...frame}
      noteId={noteId}
      {...(counter ? { aside: `${text.length} / ${counter}` } : null)}
    >
      <Input
        ref={input}
        label={label}
        aria-describedby={invalid || hint ? noteId : undefined}
        invalid={invalid}
        value={text}
        onChangeText={onChange}
        onFocus={reveal}
        onBlur={onBlur}
        {...inputProps}
      />
      {offered.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {offered.map((word) => (
            <Chip key={word} label={word} onPress={() => onChange(word)} />
          ))}
        </View>
      )}
    </Field>
  );
}
