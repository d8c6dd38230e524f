import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

interface DiscardGuard {
  /** The props for a DiscardSheet, while the keeper is being asked. */
  question: { onDiscard: () => void; onClose: () => void } | null;
  /** Call after a save, before navigating away. */
  release: () => void;
}

/** Holds a full-screen form in place until the keeper agrees to lose what they typed. */
export function useDiscardGuard(dirty: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  const released = useRef(false);

  usePreventRemove(dirty, ({ data }) => {
    if (released.current) navigation.dispatch(data.action);
    else setHeld(data.action);
  });

  return {
    question: held && { onDiscard: () => navigation.dispatch(held), onClose: () => setHeld(null) },
    release: () => {
      released.current = true;
    },
  };
}
