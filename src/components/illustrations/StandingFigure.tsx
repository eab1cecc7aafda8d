import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';
import { illustrationColors } from '../../config/theme';
import { Head, type HeadProps } from './Portrait';

interface StandingFigureProps extends Pick<HeadProps, 'person' | 'hairstyle' | 'transform'> {
  topColor: string;
  hasCrossedArms?: boolean;
}

/** A whole person that fills a Tile. */
export function StandingFigure({
  person,
  hairstyle,
  topColor,
  hasCrossedArms,
  transform,
}: StandingFigureProps): ReactNode {
  const arms = hasCrossedArms
    ? 'M76 76l-2 20l40-4M124 76l2 24l-40 2'
    : 'M77 72l-9 28l-5 28M123 72l9 28l5 28';
  return (
    <G transform={transform} strokeLinecap="round" strokeLinejoin="round">
      <Path d="M82 116h36l3 26l-3 66h-13l-5-68l-5 68H82l-3-66Z" fill={illustrationColors.denim} />
      <Path d="M91 212h-9M109 212h9" stroke={illustrationColors.ink} strokeWidth={8} />
      <Path d="M92 56h16l12 6l-2 36l2 22H80l2-22l-2-36Z" fill={topColor} />
      <Path d={arms} fill="none" stroke={illustrationColors.people[person].skin} strokeWidth={8} />
      <Path d="M92 56c-12 2-18 4-23 25l12 4ZM108 56c12 2 18 4 23 25l-12 4Z" fill={topColor} />
      <Head person={person} hairstyle={hairstyle} transform="translate(68 5) scale(0.32)" />
    </G>
  );
}
