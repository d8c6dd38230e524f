import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CautionList } from '@/components/birds/caution-list';
import { Button } from '@/components/ui/button';
import { DetailRow } from '@/components/ui/detail-row';
import { FigureBox } from '@/components/ui/figure-box';
import { Sheet } from '@/components/ui/sheet';
import { TileGrid } from '@/components/ui/tile-grid';
import { useFormat } from '@/context/format-context';
import { birdCautions, typeCaution } from '@/lib/birds/cautions';
import type { Bird } from '@/lib/records/bird';
import { lockdownDayOf } from '@/lib/schedule/plan';

interface PresetSheetProps {
  bird: Bird;
  onClose: () => void;
}

export function PresetSheet({ bird, onClose }: PresetSheetProps): ReactElement {
  const navigation = useNavigation();
  const format = useFormat();
  const { candlingDays, tempByType } = bird;
  const heat = { tone: 'warning', unit: format.unitSign, className: 'basis-[45%]' } as const;
  const damp = { tone: 'info', unit: '%', className: 'basis-[45%]' } as const;

  function copy(): void {
    onClose();
    navigation.navigate('BirdEditor', { copyOf: bird.id });
  }

  return (
    <Sheet
      title={bird.name}
      subtitle={`Hatches in ${bird.incubationDays} days`}
      onClose={onClose}
      footer={<Button label="Copy as a custom bird" icon="copy" variant="soft" onPress={copy} />}
    >
      <TileGrid>
        <FigureBox {...heat} label="Forced air" value={format.degrees(tempByType.forcedAir)} />
        <FigureBox {...heat} label="Still air" value={format.degrees(tempByType.stillAir)} />
        <FigureBox {...damp} label="Humidity" value={bird.humidityIncubation} />
        <FigureBox {...damp} tone="accent" label="At lockdown" value={bird.humidityLockdown} />
      </TileGrid>
      <View className="gap-2">
        <DetailRow label="Candling days" value={candlingDays.join(', ') || 'None'} />
        <DetailRow label="Lockdown day" value={lockdownDayOf(bird)} />
        <DetailRow
          label="Weight loss by full term"
          value={format.percent(bird.weightLossPercent)}
        />
        <DetailRow label="Brooder, first week" value={format.temperature(bird.brooderStartTempC)} />
        <DetailRow label="Weekly drop" value={format.temperatureStep(bird.brooderDropC)} />
      </View>
      <CautionList cautions={[typeCaution(bird, 'stillAir'), ...birdCautions(bird)]} />
    </Sheet>
  );
}
