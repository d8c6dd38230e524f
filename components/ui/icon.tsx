import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { ColourToken } from '@/constants/palette';
import { usePalette } from '@/context/theme-context';

// Feather has no poultry gear, so these are drawn on its 24-unit grid with its stroke.
const drawn = {
  egg: 'M12 2C8 2 4.5 8.5 4.5 14a7.5 8 0 0 0 15 0C19.5 8.5 16 2 12 2Z',
  chick:
    'M10 11.5A5.2 5.2 0 1 1 17.8 12c1.7 4.3-1.3 7.5-6.3 7.5C6.5 19.5 3 16 2.5 10.5c2.5 1.5 5 1.8 7.5 1ZM19.2 6.8 22 8.2l-2.8 1.2M15 7.4v.4M9.5 19.5V22M13.5 19.5V22',
  lamp: 'M12 2v4M4 14a8 8 0 0 1 16 0ZM12 18v3.5M7.5 18 6 20.5M16.5 18l1.5 2.5',
  scales: 'M3.5 3c1 2 2.5 3 4.5 3h8c2 0 3.5-1 4.5-3M12 6v4M7 10h10l2.5 11h-15ZM12 17.5l1.8-3.2',
};

export type IconName = keyof typeof Feather.glyphMap | keyof typeof drawn;

const isDrawn = (name: IconName): name is keyof typeof drawn => name in drawn;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: ColourToken;
  className?: string;
}

/** Always decorative: the words beside it, or its button's label, carry the meaning. */
export function Icon({ name, size = 20, tone = 'foreground', className }: IconProps): ReactElement {
  const colour = usePalette()[tone];
  return (
    <View aria-hidden className={className} style={{ width: size, height: size }}>
      {isDrawn(name) ? (
        <Svg width={size} height={size} viewBox="0 0 24 24">
          <Path
            d={drawn[name]}
            fill="none"
            stroke={colour}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      ) : (
        <Feather name={name} size={size} color={colour} />
      )}
    </View>
  );
}
