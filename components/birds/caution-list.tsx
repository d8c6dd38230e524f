import type { ReactElement } from 'react';

import { Callout } from '@/components/ui/callout';
import type { Caution } from '@/lib/birds/cautions';

interface CautionListProps {
  cautions: readonly (Caution | undefined)[];
}

export function CautionList({ cautions }: CautionListProps): ReactElement {
  return <>{cautions.map((caution) => caution && <Callout key={caution.body} {...caution} />)}</>;
}
