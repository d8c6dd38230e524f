import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';

interface Motion {
  duration: number;
  loop?: boolean;
}

/** A value that runs from 0 to 1 on mount, or jumps there for those who ask for less motion. */
export function useMotion({ duration, loop = false }: Motion): Animated.Value {
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const useNativeDriver = Platform.OS !== 'web';
    // Without it every frame is a render, and an endless run of those starves a loading screen.
    if (loop && !useNativeDriver) return undefined;
    const timing = Animated.timing(progress, {
      toValue: 1,
      duration,
      easing: loop ? Easing.inOut(Easing.sin) : Easing.out(Easing.cubic),
      useNativeDriver,
    });
    const animation = loop ? Animated.loop(timing) : timing;
    let mounted = true;
    void AccessibilityInfo.isReduceMotionEnabled().then((reduced) => {
      if (reduced) progress.setValue(1);
      else if (mounted) animation.start();
    });
    return () => {
      mounted = false;
      animation.stop();
    };
  }, [progress, duration, loop]);

  return progress;
}
