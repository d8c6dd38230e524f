import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { useSignedIn } from '@/context/community-context';
import { cn } from '@/lib/class-names';

const TALLEST = 9 / 16;

interface PhotoFrameProps {
  uri: string | undefined;
  /** Left out where the words beside the photo say enough. */
  label?: string;
  /** Shown until `uri` has loaded. */
  previewUri?: string;
  /** Takes the photo's own shape, where it would otherwise be cropped to the frame. */
  whole?: boolean;
  /** The server gives a hidden story's photos only to its author and to moderators. */
  restricted?: boolean;
  className?: string;
}

export function PhotoFrame({
  uri,
  label = '',
  previewUri,
  whole,
  restricted,
  className,
}: PhotoFrameProps): ReactElement {
  const { token } = useSignedIn();
  const [aspectRatio, setAspectRatio] = useState(3 / 2);
  const headers = restricted && token ? { authorization: `Bearer ${token}` } : undefined;
  const fit = whole ? 'contain' : 'cover';
  return (
    <View
      className={cn('items-center justify-center overflow-hidden rounded-xl bg-muted', className)}
      style={whole && { aspectRatio }}
    >
      <Icon name="image" size={24} tone="muted-foreground" />
      <Image
        source={uri ? { uri, headers } : null}
        placeholder={previewUri && !restricted ? { uri: previewUri } : null}
        contentFit={fit}
        placeholderContentFit={fit}
        recyclingKey={uri}
        accessible={label !== ''}
        accessibilityLabel={label}
        onLoad={
          whole
            ? ({ source }) => setAspectRatio(Math.max(TALLEST, source.width / source.height))
            : undefined
        }
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
