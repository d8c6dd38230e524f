import { createContext, type ReactElement, type ReactNode, useContext } from 'react';

import { useFarm } from '@/context/farm-context';
import { useServices } from '@/context/services-context';
import { createFormat, type Format } from '@/lib/units/format';

const FormatContext = createContext<Format | null>(null);

export function FormatProvider({ children }: { children: ReactNode }): ReactElement {
  const { region } = useServices();
  const unit = useFarm(({ settings }) => settings.unit);
  const currency = useFarm(({ settings }) => settings.currency);
  const format = createFormat({ ...region, unit, currency });
  return <FormatContext value={format}>{children}</FormatContext>;
}

export function useFormat(): Format {
  const format = useContext(FormatContext);
  if (!format) throw new Error('useFormat needs a FormatProvider above it');
  return format;
}
