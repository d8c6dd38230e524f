import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { BirdMark } from '@/components/birds/bird-mark';
import { NoBirdFound } from '@/components/birds/no-bird-found';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { SearchBox } from '@/components/ui/search-box';
import { Text } from '@/components/ui/text';
import type { BatchEditor } from '@/components/wizard/use-batch-editor';
import { type StepProps, WizardFrame } from '@/components/wizard/wizard-frame';
import { allBirds, searchBirds } from '@/lib/birds/catalogue';

interface BirdStepProps extends StepProps {
  editor: BatchEditor;
}

export function BirdStep({ editor, ...steps }: BirdStepProps): ReactElement {
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const birds = searchBirds(allBirds(editor.context.farm.birds), query);

  function choose(birdId: string): void {
    editor.update({ birdId });
    steps.onStep('Incubator');
  }

  return (
    <WizardFrame
      {...steps}
      step="Bird"
      question="What are you hatching?"
      toolbar={<SearchBox label="Search birds" value={query} onChange={setQuery} />}
    >
      {birds.length === 0 ? (
        <NoBirdFound />
      ) : (
        <View className="-m-1 flex-row flex-wrap">
          {birds.map(({ id, name, group, incubationDays }) => (
            <View key={id} className="w-1/2 p-1">
              <Card
                tone={id === editor.values.birdId ? 'primary' : undefined}
                onPress={() => choose(id)}
                className="grow flex-row items-center gap-2 p-2"
              >
                <BirdMark group={group} size={40} />
                <View className="flex-1">
                  <Text variant="label">{name}</Text>
                  <Text variant="caption">{incubationDays} days</Text>
                </View>
              </Card>
            </View>
          ))}
        </View>
      )}
      <Button
        label="Add a custom bird"
        icon="plus"
        variant="soft"
        onPress={() => {
          setQuery('');
          navigation.navigate('BirdEditor');
        }}
      />
    </WizardFrame>
  );
}
