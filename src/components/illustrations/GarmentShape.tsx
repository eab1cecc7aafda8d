import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';
import { illustrationColors } from '../../config/theme';
import type { SuggestedCategory } from '../../domain/closet/suggestAdditions';

/** Outlines and seams in a 100 × 100 box. */
const SHAPES: Record<SuggestedCategory, { outline: string; seams: string }> = {
  top: {
    outline: 'M38 16q12 12 24 0l18 7l14 22l-14 8l-8-11v44H28V42l-8 11l-14-8l14-22Z',
    seams: 'M35 18q15 16 30 0M28 80h44',
  },
  outerwear: {
    outline: 'M39 12h22l19 9l12 58l-12 2l-7-38v45H27V43l-7 38l-12-2l12-58Z',
    seams: 'M39 12l11 32l11-32M39 12l-5 16l16 24l16-24l-5-16M50 52v36M33 70h10M57 70h10',
  },
  trousers: {
    outline: 'M31 10h38l7 80H56l-6-52l-6 52H24Z',
    seams: 'M31 17h38M50 17v14M40 17q-2 9-10 10M60 17q2 9 10 10',
  },
  shoes: {
    outline: 'M10 36q12 10 24 2l6-6c10 14 24 19 42 23q12 3 11 17H8Z',
    seams: 'M9 65h84M44 46l5-5M52 51l4-5M60 55l4-5',
  },
};

export function GarmentShape({
  category,
  fill,
  transform,
}: {
  category: SuggestedCategory;
  fill: string;
  transform?: string;
}): ReactNode {
  const { outline, seams } = SHAPES[category];
  return (
    <G transform={transform} strokeLinejoin="round" strokeLinecap="round">
      <Path d={outline} fill={fill} stroke={fill} strokeWidth={3} />
      <Path
        d={seams}
        fill="none"
        stroke={illustrationColors.ink}
        strokeOpacity={0.3}
        strokeWidth={1.5}
      />
    </G>
  );
}
