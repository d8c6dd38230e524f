import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ConditionsCard } from '@/components/readings/conditions-card';
import { Button } from '@/components/ui/button';
import { WeightsCard, type WeightsCardProps } from '@/components/weighings/weights-card';
import { useToday } from '@/context/today-context';
import type { Conditions } from '@/lib/readings/chart-rows';

interface LogOverviewProps extends WeightsCardProps {
  conditions: Conditions;
  onRemoveLogger: () => void;
}

/** All that stands above the Log's list of readings. */
export function LogOverview({
  conditions,
  onRemoveLogger,
  ...weights
}: LogOverviewProps): ReactElement {
  const navigation = useNavigation();
  const { batch, weighings, onWeigh } = weights;
  const started = useToday() >= batch.setDate;
  const weighs = weighings.length > 0 || (started && conditions.plan.weighingDays.length > 0);
  return (
    <View className="gap-3 px-4 pt-3">
      <ConditionsCard conditions={conditions} />
      {weighs && <WeightsCard {...weights} />}
      <View className="flex-row flex-wrap gap-2">
        {started && !weighs && (
          <Button
            label="Weigh eggs"
            icon="egg"
            variant="outline"
            size="sm"
            onPress={onWeigh}
            className="grow"
          />
        )}
        {started && (
          <Button
            label="Import logger file"
            icon="upload"
            variant="outline"
            size="sm"
            onPress={() => navigation.navigate('Import', { kind: 'logger', batchId: batch.id })}
            className="grow"
          />
        )}
        {conditions.intervals.length > 0 && (
          <Button
            label="Remove logger data"
            icon="trash-2"
            variant="outline"
            size="sm"
            onPress={onRemoveLogger}
            className="grow"
          />
        )}
      </View>
    </View>
  );
}
