import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { NestPicture } from '@/components/batches/nest-picture';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';

interface WelcomeProps {
  onStartBatch: () => void;
  onStartBrooder: () => void;
}

/** What a keeper with no records sees. */
export function Welcome({ onStartBatch, onStartBrooder }: WelcomeProps): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <View className="grow items-center justify-center gap-4 pb-2">
        <NestPicture />
        <View className="max-w-sm gap-1">
          <Text role="heading" aria-level={2} variant="figure" className="text-center">
            No batches yet
          </Text>
          <Text className="text-center text-muted-foreground">
            Choose a bird. Pipday plans each day to the hatch, and reminds you what is due.
          </Text>
        </View>
        <Button
          label="Start batch"
          icon="plus"
          size="lg"
          onPress={onStartBatch}
          className="w-full max-w-sm"
        />
      </View>
      <RowGroup>
        <ListRow
          icon="book-open"
          tone="info"
          title="New to hatching?"
          hint="Begin with good eggs"
          onPress={() => navigation.navigate('Guide', { guideId: 'choosing-eggs' })}
        />
        <ListRow
          icon="lamp"
          tone="warning"
          title="Bought chicks?"
          hint="Plan their first six weeks"
          onPress={onStartBrooder}
        />
        <ListRow
          icon="download"
          tone="accent"
          title="Changed phones?"
          hint="Bring your records over"
          onPress={() => navigation.navigate('Backup')}
        />
      </RowGroup>
    </>
  );
}
