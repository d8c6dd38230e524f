/** Aborts the call after `limitMs` and rejects with `tooSlow()`, even if the call takes no signal. */
export async function withinTimeLimit<T>(
  limitMs: number,
  tooSlow: () => Error,
  call: (signal: AbortSignal) => Promise<T>,
): Promise<T> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const expiry = new Promise<never>((_, reject) => {
    timer = setTimeout(() => {
      reject(tooSlow());
      controller.abort();
    }, limitMs);
  });
  return Promise.race([call(controller.signal), expiry]).finally(() => clearTimeout(timer));
}
