import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import type { Change } from '@/lib/report/changes';

interface ChangesListProps {
  changes: readonly Change[];
}

export function ChangesList({ changes }: ChangesListProps): ReactElement {
  const navigation = useNavigation();
  return (
    <RowGroup title="Next time" icon="compass" hint="Tap a suggestion to read its guide.">
      {changes.map(({ title, body, guideId }) => (
        <ListRow
          key={title}
          icon="book-open"
          title={title}
          hint={body}
          onPress={() => navigation.navigate('Guide', { guideId })}
        />
      ))}
    </RowGroup>
  );
}
