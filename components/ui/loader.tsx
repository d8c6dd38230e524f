import { type ReactElement, useEffect, useState } from 'react';
import { Animated, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useMotion } from '@/hooks/use-motion';

// Most loads end sooner than this, and a loader that only flashes makes them feel slower.
const DELAY_MS = 250;

function RockingEgg(): ReactElement {
  const rotate = useMotion({ duration: 1400, loop: true }).interpolate({
    inputRange: [0, 0.2, 0.5, 0.75, 0.9, 1],
    outputRange: ['0deg', '-16deg', '14deg', '-8deg', '4deg', '0deg'],
  });
  return (
    <View className="items-center web:motion-safe:animate-pulse">
      <Animated.View style={{ transformOrigin: '50% 80%', transform: [{ rotate }] }}>
        <Icon name="egg" size={44} tone="primary" />
      </Animated.View>
      <View className="h-1 w-8 rounded-full bg-border" />
    </View>
  );
}

interface LoaderProps {
  label?: string;
}

export function Loader({ label = 'Loading' }: LoaderProps): ReactElement {
  const [shown, setShown] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setShown(true), DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      className="min-h-32 grow items-center justify-center gap-3 p-4"
    >
      {shown && <RockingEgg />}
      {shown && (
        <Text variant="overline" className="text-center">
          {label}
        </Text>
      )}
    </View>
  );
}
