import { type ReactElement, useContext, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { Callout } from '@/components/ui/callout';
import { FailureBanner } from '@/components/ui/failure-banner';
import { ScrollAreaContext } from '@/components/ui/scroll-body';

interface EggTallyProps {
  /** How far the typed counts have got. */
  progress: string;
  /** Why they cannot be saved. */
  problem: string | null;
  /** Each try at saving brings the problem into view. */
  submitCount: number;
}

/** The running total under a form's egg counts, as no one field is to blame for too many. */
export function EggTally({ progress, problem, submitCount }: EggTallyProps): ReactElement {
  const area = useContext(ScrollAreaContext);
  const ref = useRef<View>(null);
  const blockedTries = problem ? submitCount : 0;

  useEffect(() => {
    if (blockedTries > 0) area?.reveal(ref);
  }, [area, blockedTries]);

  return (
    <View ref={ref} collapsable={false}>
      {problem ? (
        <FailureBanner message={problem} />
      ) : (
        <Callout tone="neutral" icon="egg" body={progress} />
      )}
    </View>
  );
}
