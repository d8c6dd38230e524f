import { type ReactElement, useState } from 'react';
import { Modal } from 'react-native';

import { ThemeScope, useScheme } from '@/context/theme-context';
import type { DateRequest } from '@/lib/services/date-picker';

import { MonthGrid } from './month-grid';

const APP_FONT = '-apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif';

const BUTTON = 'h-12 flex-1 rounded-xl font-bold active:opacity-80';

/** Stands in for the system's date and time dialogs. The browser checks the bounds. */
export default function DateDialog(request: DateRequest): ReactElement {
  const { mode, title, min, max, onPick, onCancel } = request;
  const [value, setValue] = useState(request.value);
  const colorScheme = useScheme();

  return (
    <Modal transparent aria-label={title} onRequestClose={onCancel}>
      <ThemeScope>
        <div
          className="flex h-full overflow-auto bg-scrim/60"
          style={{ fontFamily: APP_FONT }}
          onClick={(event) => {
            // React passes a click up through the modal to the field that opened it.
            event.stopPropagation();
            if (event.target === event.currentTarget) onCancel();
          }}
        >
          <form
            data-testid="date-dialog"
            style={{ colorScheme }}
            className="m-auto flex w-full max-w-[344px] flex-col gap-3 rounded-3xl border border-border bg-card p-4 text-foreground"
            onSubmit={(event) => {
              event.preventDefault();
              onPick(value);
            }}
          >
            <label className="flex flex-col gap-3 text-lg font-bold">
              {title}
              <input
                required
                type={mode}
                value={value}
                min={min}
                max={max}
                onChange={(event) => setValue(event.target.value)}
                className="h-14 rounded-xl border border-input bg-background px-4 text-xl font-semibold"
              />
            </label>
            {mode === 'date' && (
              <MonthGrid
                key={value.slice(0, 7)}
                value={value || request.value}
                min={min}
                max={max}
                onChange={setValue}
              />
            )}
            <div className="flex gap-3">
              <button type="button" className={`${BUTTON} bg-muted`} onClick={onCancel}>
                Cancel
              </button>
              <button className={`${BUTTON} bg-primary text-on-tone`}>OK</button>
            </div>
          </form>
        </div>
      </ThemeScope>
    </Modal>
  );
}
