import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import { pickedText, pickerDates } from '@/device/picker-values';
import type { DateRequest } from '@/lib/services/date-picker';

export default function AndroidDateDialog(request: DateRequest): ReactNode {
  const { mode } = request;
  // Opening it again on a later render would throw away what the keeper has chosen so far.
  const [dates] = useState(() => pickerDates(request));
  const pick = useEffectEvent((picked: Date) => request.onPick(pickedText(mode, picked)));
  const cancel = useEffectEvent(() => request.onCancel());

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...dates,
      mode,
      onValueChange: (_event, picked) => pick(picked),
      onDismiss: () => cancel(),
      onError: () => cancel(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [dates, mode]);

  return null;
}
