import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { usePalette, useScheme } from '@/context/theme-context';
import { pickedText, pickerDates } from '@/device/picker-values';
import type { DateRequest } from '@/lib/services/date-picker';

export default function IosDateSheet(request: DateRequest): ReactElement {
  const { mode, title, onPick, onCancel } = request;
  const dates = pickerDates(request);
  const [chosen, setChosen] = useState(dates.value);
  const scheme = useScheme();
  const palette = usePalette();

  return (
    <Sheet
      title={title}
      onClose={onCancel}
      className="items-center px-0"
      footer={<Button label="Done" size="lg" onPress={() => onPick(pickedText(mode, chosen))} />}
    >
      <DateTimePicker
        {...dates}
        value={chosen}
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        themeVariant={scheme}
        accentColor={palette.primary}
        onValueChange={(_event, picked) => setChosen(picked)}
      />
    </Sheet>
  );
}
