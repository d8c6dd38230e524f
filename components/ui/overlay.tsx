import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useLayoutEffect,
  useMemo,
  useState,
} from 'react';
import { Keyboard, Modal, View } from 'react-native';

import { ToastHost } from '@/components/ui/toast';
import { ThemeScope } from '@/context/theme-context';

interface Layer {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

const CoverContext = createContext<((layer: Layer | null) => void) | null>(null);

/**
 * Covers the app while mounted. An overlay inside another is drawn in the outer one's Modal,
 * because iOS can leave a Modal on screen when it closes together with one that it presented.
 */
export function Overlay({ label, onClose, children }: Layer): ReactElement | null {
  const coverParent = useContext(CoverContext);
  const [cover, setCover] = useState<Layer | null>(null);

  const stack = useMemo((): Layer => {
    const covered = cover ? { 'aria-hidden': true, inert: true } : null;
    return {
      label: cover?.label ?? label,
      onClose: cover?.onClose ?? onClose,
      children: (
        <>
          <View collapsable={false} className="absolute inset-0" {...covered}>
            <CoverContext value={setCover}>{children}</CoverContext>
          </View>
          {cover?.children}
        </>
      ),
    };
  }, [label, onClose, children, cover]);

  useLayoutEffect(() => {
    coverParent?.(stack);
    return () => coverParent?.(null);
  }, [coverParent, stack]);

  // A covered field would keep the keyboard up, over a sheet that never heard it open.
  useLayoutEffect(() => {
    if (coverParent) Keyboard.dismiss();
  }, [coverParent]);

  if (coverParent) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={stack.label}
      onRequestClose={stack.onClose}
    >
      <ThemeScope>
        {stack.children}
        <ToastHost position="top-center" />
      </ThemeScope>
    </Modal>
  );
}
