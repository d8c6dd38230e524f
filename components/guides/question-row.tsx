import type { ReactElement } from 'react';

import { GuideLink } from '@/components/guides/guide-link';
import { Accordion } from '@/components/ui/accordion';
import { Text } from '@/components/ui/text';
import type { Question } from '@/constants/guides/guide';

export function QuestionRow({ question, answer, guideId }: Question): ReactElement {
  return (
    <Accordion title={question} className="rounded-none border-0" bodyClassName="border-t-0 pt-0">
      <Text>{answer}</Text>
      <GuideLink guideId={guideId} />
    </Accordion>
  );
}
