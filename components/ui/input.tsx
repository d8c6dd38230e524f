import { type ReactElement, type RefObject, useContext, useEffect, useRef, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { fieldBox } from '@/components/ui/field';
import { ScrollAreaContext } from '@/components/ui/scroll-body';
import { Text } from '@/components/ui/text';
import { cn } from '@/lib/class-names';

interface Placed {
  input: TextInput;
  x: number;
  y: number;
}

function locate(input: TextInput): Promise<Placed> {
  return new Promise((resolve) => input.measureInWindow((x, y) => resolve({ input, x, y })));
}

// By position, because a field that appears later may stand before those already there.
async function focusAfter(current: TextInput, inputs: Iterable<TextInput>): Promise<void> {
  const placed = await Promise.all([...inputs].map(locate));
  const order = placed.sort((a, b) => a.y - b.y || a.x - b.x).map(({ input }) => input);
  const next = order[order.indexOf(current) + 1];
  if (next) next.focus();
  else current.blur();
}

export interface InputProps extends TextInputProps {
  label: string;
  unit?: string;
  mono?: boolean;
  invalid?: boolean;
  ref?: RefObject<TextInput | null>;
}

/** The box that text is typed in. Return moves to the next one. */
export function Input({
  label,
  unit,
  mono,
  invalid = false,
  multiline,
  className,
  onFocus,
  onBlur,
  ref,
  ...rest
}: InputProps): ReactElement {
  const inputs = useContext(ScrollAreaContext)?.inputs;
  const ownRef = useRef<TextInput>(null);
  const inputRef = ref ?? ownRef;
  const [focused, setFocused] = useState(false);

  useEffect(() => {
    const input = inputRef.current;
    if (!input) return undefined;
    inputs?.add(input);
    return () => void inputs?.delete(input);
  }, [inputs, inputRef]);

  const returnKey: TextInputProps = {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    blurOnSubmit: false,
    onSubmitEditing: () => inputRef.current && void focusAfter(inputRef.current, inputs ?? []),
  };

  return (
    <View
      className={cn(
        fieldBox,
        'p-px',
        focused && 'border-2 border-primary p-0',
        invalid && 'border-danger',
        className,
      )}
    >
      <TextInput
        ref={inputRef}
        aria-label={label}
        aria-invalid={invalid}
        accessibilityHint={unit}
        multiline={multiline}
        textAlignVertical={multiline ? 'top' : 'center'}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        // No line height: on iOS one pushes a single line of input off centre.
        className={cn(
          'min-h-11 min-w-0 flex-1 px-3 text-[16px] text-foreground placeholder:text-muted-foreground web:outline-none web:placeholder-shown:text-foreground',
          mono && 'font-mono text-[18px]',
          multiline && 'max-h-56 min-h-24 py-3',
        )}
        {...(multiline ? null : returnKey)}
        {...rest}
      />
      {unit ? (
        <Text variant="muted" className="pr-3 font-semibold">
          {unit}
        </Text>
      ) : null}
    </View>
  );
}
