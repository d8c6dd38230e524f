import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { PhotoFrame } from '@/components/stories/photo-frame';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { IconButton } from '@/components/ui/icon-button';
import { useCommunity } from '@/context/community-context';
import type { DraftForm } from '@/hooks/use-draft-form';
import { useTask } from '@/hooks/use-task';
import { STORY_LIMITS, thumbnailUrl } from '@/lib/stories/contract';
import type { DraftPhoto } from '@/lib/stories/draft';

interface PhotoTileProps {
  photo: DraftPhoto;
  number: number;
  onRemove: () => void;
}

function PhotoTile({ photo, number, onRemove }: PhotoTileProps): ReactElement {
  const { photoShelf } = useCommunity();
  const { data: uri } = useQuery({
    queryKey: ['draft-photo', photo],
    queryFn: () => ('url' in photo ? thumbnailUrl(photo.url) : photoShelf.locate(photo.name)),
    networkMode: 'always',
    staleTime: Infinity,
  });
  return (
    <View className="max-w-[32%] flex-1">
      <PhotoFrame
        uri={uri}
        label={`Photo ${number}`}
        restricted={'url' in photo}
        className="aspect-square"
      />
      <IconButton
        icon="x"
        label={`Remove photo ${number}`}
        onPress={onRemove}
        className="absolute -right-1 -top-1 rounded-full border-4 border-background bg-muted"
      />
    </View>
  );
}

interface PhotosFieldProps {
  form: DraftForm;
}

export function PhotosField({ form }: PhotosFieldProps): ReactElement {
  const { pickPhotos, photoShelf } = useCommunity();
  const photos = useWatch({ control: form.control, name: 'photos' });
  const { run, busy, error } = useTask();
  const room = STORY_LIMITS.photos - photos.length;

  async function add(): Promise<void> {
    for (const uri of await pickPhotos(room)) {
      const name = await photoShelf.keep(uri);
      form.setValue('photos', [...form.getValues('photos'), { name }]);
    }
  }

  async function remove(photo: DraftPhoto): Promise<void> {
    form.setValue(
      'photos',
      photos.filter((other) => other !== photo),
    );
    if ('name' in photo) await photoShelf.discard(photo.name);
  }

  return (
    <Field
      label="Photos"
      aside={`${photos.length} / ${STORY_LIMITS.photos}`}
      hint="A photo’s location is never shared."
      error={error ?? undefined}
    >
      {photos.length > 0 && (
        <View className="flex-row gap-2 py-1">
          {photos.map((photo, index) => (
            <PhotoTile
              key={'url' in photo ? photo.url : photo.name}
              photo={photo}
              number={index + 1}
              onRemove={() => void run(() => remove(photo))}
            />
          ))}
        </View>
      )}
      {room > 0 && (
        <Button
          label="Add photos"
          icon="image"
          variant="outline"
          busy={busy}
          onPress={() => void run(add)}
        />
      )}
    </Field>
  );
}
