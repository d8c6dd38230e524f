import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { PhotosField } from '@/components/stories/photos-field';
import { SummaryField } from '@/components/stories/summary-field';
import { SelectField } from '@/components/ui/select-field';
import { TextField } from '@/components/ui/text-field';
import { useFarm } from '@/context/farm-context';
import type { DraftForm } from '@/hooks/use-draft-form';
import { STORY_LIMITS } from '@/lib/stories/contract';
import { birdNames } from '@/lib/stories/feed';

interface StoryFieldsProps {
  form: DraftForm;
}

export function StoryFields({ form }: StoryFieldsProps): ReactElement {
  const { control } = form;
  const customBirds = useFarm(({ birds }) => birds).map(({ name }) => name);
  // The story's own bird is listed even when it has since been deleted from this phone.
  const names = birdNames([...customBirds, useWatch({ control, name: 'birdName' })]);
  return (
    <>
      <TextField control={control} name="title" label="Title" counter={STORY_LIMITS.title.max} />
      <TextField
        control={control}
        name="body"
        label="Your story"
        placeholder="What happened, and what would you tell another keeper?"
        multiline
        counter={STORY_LIMITS.body.max}
        style={{ minHeight: 168 }}
      />
      <SelectField
        control={control}
        name="birdName"
        label="Bird"
        placeholder="Choose a bird"
        options={names.map((name) => ({ value: name, label: name }))}
      />
      <PhotosField form={form} />
      <SummaryField form={form} />
    </>
  );
}
