import { useState, type ReactNode } from 'react';
import type { MakeupTips } from '../../../contract/analyze';
import type { Color } from '../../../contract/color';
import { Card } from '../../components/Card';
import { PillTabs } from '../../components/PillTabs';
import { NamedSwatches } from '../../components/Swatch';
import { Text } from '../../components/Text';
import type { Analysis } from '../../domain/entities';

type TipArea = keyof MakeupTips;

const AREA_LABELS: Record<TipArea, string> = {
  brows: 'Brows',
  eyes: 'Eyes',
  lips: 'Lips',
  cheeks: 'Cheeks',
  base: 'Base',
};

export function MakeupTipTabs({
  makeupTips,
  bestLookAdvice,
}: Pick<Analysis, 'makeupTips' | 'bestLookAdvice'>): ReactNode {
  const [area, setArea] = useState<TipArea>('brows');
  const { brows, eyes, lips, cheeks } = bestLookAdvice;
  const shades: Record<TipArea, Color[]> = {
    brows: [brows.color],
    eyes: [eyes.shadowColor, eyes.linerColor],
    lips: [lips.naturalColor, lips.eveningColor],
    cheeks: [cheeks.color],
    base: [],
  };
  return (
    <>
      <PillTabs labels={AREA_LABELS} value={area} onChange={setArea} />
      <Card>
        <Text color="textSecondary">{makeupTips[area]}</Text>
        <NamedSwatches swatches={shades[area]} />
      </Card>
    </>
  );
}
