import { lazy, type ReactElement, Suspense, useEffect, useId } from 'react';
import { create } from 'zustand';

import type { Notice, ToasterProps } from '@/components/ui/toaster';
import { failureMessage } from '@/lib/errors';

// The toast library and its animation and gesture libraries load with the first toast.
const Toaster = lazy(() => import('@/components/ui/toaster'));

const useToastHosts = create<{ needed: boolean; ids: string[] }>(() => ({
  needed: false,
  ids: [],
}));

function show(notice: Notice): void {
  useToastHosts.setState({ needed: true });
  void import('@/components/ui/toaster').then(({ showNotice }) => showNotice(notice));
}

export const notify = {
  success: (message: string, options?: Pick<Notice, 'undo'>): void =>
    show({ kind: 'success', message, ...options }),
  error: (message: string): void => show({ kind: 'error', message }),
  failure: (error: unknown): void => notify.error(failureMessage(error)),
};

/** One sits in the root and one in each Modal, which hides the root. The newest shows the toasts. */
export function ToastHost({
  position = 'bottom-center',
}: Partial<ToasterProps>): ReactElement | null {
  const id = useId();
  const active = useToastHosts(({ needed, ids }) => needed && ids.at(-1) === id);

  useEffect(() => {
    useToastHosts.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () =>
      useToastHosts.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);

  if (!active) return null;
  return (
    <Suspense>
      <Toaster position={position} />
    </Suspense>
  );
}
