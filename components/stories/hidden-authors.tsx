import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { AuthorMark } from '@/components/stories/author-mark';
import { Button } from '@/components/ui/button';
import { FailureBanner } from '@/components/ui/failure-banner';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { useCommunity } from '@/context/community-context';
import { useTask } from '@/hooks/use-task';

export function HiddenAuthors(): ReactElement | null {
  const { memory } = useCommunity();
  const { hiddenAuthors } = useStore(memory.state);
  const { run, error } = useTask();
  if (hiddenAuthors.length === 0) return null;
  return (
    <>
      <RowGroup
        title="Hidden authors"
        icon="eye-off"
        hint="Their stories do not show on this phone."
      >
        {hiddenAuthors.map((author) => (
          <ListRow
            key={author.id}
            title={author.name}
            leading={<AuthorMark name={author.name} />}
            trailing={
              <Button
                label="Show"
                aria-label={`Show ${author.name}`}
                variant="soft"
                size="sm"
                onPress={() => void run(() => memory.setHidden(author, false))}
              />
            }
          />
        ))}
      </RowGroup>
      <FailureBanner message={error} />
    </>
  );
}
