const CANCEL_CODES: unknown[] = [
  'ERR_FILE_PICKING_CANCELLED',
  'ERR_PICKER_CANCELLED',
  'ERR_PRINT_INCOMPLETE',
];

/** Expo's folder picker and iOS's print dialog report a cancel by throwing. */
export function nullIfCancelled(error: { code?: unknown }): null {
  if (CANCEL_CODES.includes(error.code)) return null;
  throw error;
}
