import type { ReactElement } from 'react';
import { View } from 'react-native';

import { StageLossRow } from '@/components/report/stage-loss-row';
import { Callout } from '@/components/ui/callout';
import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { SectionCard } from '@/components/ui/section-card';
import { Text } from '@/components/ui/text';
import type { Tone } from '@/constants/palette';
import type { Diagnosis } from '@/lib/report/diagnosis';
import type { Verdict } from '@/lib/report/verdict';

const LOOKS: Record<Verdict['grade'], { tone: Tone; icon: IconName }> = {
  good: { tone: 'primary', icon: 'award' },
  fair: { tone: 'primary', icon: 'thumbs-up' },
  tooFew: { tone: 'info', icon: 'info' },
  poor: { tone: 'warning', icon: 'heart' },
};

function Point({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View className="flex-row gap-2">
      <Icon name={icon} size={16} tone="muted-foreground" className="mt-0.5" />
      <Text variant="small" className="flex-1">
        {text}
      </Text>
    </View>
  );
}

interface DiagnosisCardProps {
  diagnosis: Diagnosis;
}

export function DiagnosisCard({ diagnosis }: DiagnosisCardProps): ReactElement {
  const { heading, verdict, stages, bandsNote, findings, limits } = diagnosis;
  const scale = Math.max(...stages.flatMap(({ lost, usual }) => [lost.percent ?? 0, usual[1] * 2]));
  return (
    <SectionCard title={heading} icon="search" tone="info">
      <Callout {...LOOKS[verdict.grade]} title={verdict.title} body={verdict.body} />
      {stages.map((loss) => (
        <StageLossRow key={loss.stage} loss={loss} scale={scale} />
      ))}
      {stages.length > 0 && (
        <Text variant="caption">{bandsNote} The mark on each bar is the upper end.</Text>
      )}
      {findings.map(({ title, causes, evidence }) => (
        <Card key={title} role="group" aria-label={title} className="gap-2 rounded-xl p-3">
          <Text role="heading" aria-level={3} variant="strong">
            {title}
          </Text>
          <Text variant="muted">{causes}</Text>
          <Text variant="overline" tone="info">
            In your records
          </Text>
          {evidence.map((line) => (
            <Point key={line} icon="corner-down-right" text={line} />
          ))}
        </Card>
      ))}
      {limits.map((limit) => (
        <Point key={limit} icon="help-circle" text={limit} />
      ))}
    </SectionCard>
  );
}
