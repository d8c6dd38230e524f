import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import type { Tone } from '@/constants/palette';

export const rowLook = 'min-h-14 flex-row items-center gap-3 px-4 py-3';

export interface TitleRowProps {
  title: string;
  hint?: string;
  /** An amount at the end of the title's line, or under it when both do not fit. */
  figure?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  /** A picture in place of the icon. */
  leading?: ReactNode;
  /** For what deletes or ends something. */
  danger?: boolean;
}

/** The picture and words that every kind of row starts with. Its parent lays them out in a line. */
export function TitleRow({
  title,
  hint,
  figure,
  icon,
  tone,
  leading,
  danger,
}: TitleRowProps): ReactElement {
  return (
    <>
      {leading}
      {icon && <IconTile icon={icon} tone={danger ? 'danger' : tone} />}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text tone={danger ? 'danger' : undefined} className="max-w-full font-semibold">
            {title}
          </Text>
          {figure}
        </View>
        {hint ? <Text variant="muted">{hint}</Text> : null}
      </View>
    </>
  );
}
