import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { STAGE_LOOKS } from '@/components/guides/stage-looks';
import { StepNumber } from '@/components/guides/step-number';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { GUIDE_TITLES, type GuideId } from '@/constants/guides/titles';
import { useFormat } from '@/context/format-context';
import { ARTICLES } from '@/lib/guides/articles';
import { inKeeperUnits } from '@/lib/guides/keeper-units';

interface ArticleRowProps {
  guideId: GuideId;
  /** Its place within its stage, shown instead of the stage's icon. */
  place?: number;
}

export function ArticleRow({ guideId, place }: ArticleRowProps): ReactElement {
  const navigation = useNavigation();
  const format = useFormat();
  const { stage, summary } = ARTICLES[guideId];
  const look = STAGE_LOOKS[stage];
  return (
    <ListRow
      title={GUIDE_TITLES[guideId]}
      hint={inKeeperUnits(summary, format)}
      leading={place ? <StepNumber value={place} tone={look.tone} /> : <IconTile {...look} />}
      // Pushed, so that Back from a related article returns to the one before.
      onPress={() => navigation.dispatch(StackActions.push('Guide', { guideId }))}
    />
  );
}
