import { type ReactElement, useState } from 'react';

import { GuideMatches } from '@/components/guides/guide-matches';
import { StageList } from '@/components/guides/stage-list';
import { Screen } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { SearchBox } from '@/components/ui/search-box';
import { STAGES } from '@/constants/guides/stages';
import { useFormat } from '@/context/format-context';
import { inKeeperUnits } from '@/lib/guides/keeper-units';
import { indexGuides } from '@/lib/guides/search';

export default function GuidesScreen(): ReactElement {
  const stages = inKeeperUnits(STAGES, useFormat());
  const index = indexGuides(stages);
  const [typed, setTyped] = useState('');
  const query = typed.trim();
  return (
    <Screen
      title="Guides"
      scroll={false}
      toolbar={<SearchBox label="Search guides" value={typed} onChange={setTyped} />}
    >
      {/* Keyed, so that each search starts at its best match. */}
      <ScrollBody key={query} className="gap-3 p-4 pb-8 pt-3">
        {query ? (
          <GuideMatches index={index} query={query} onClear={() => setTyped('')} />
        ) : (
          <StageList stages={stages} />
        )}
      </ScrollBody>
    </Screen>
  );
}
