import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';
import { illustrationColors } from '../../config/theme';

const HAIRSTYLES = {
  long: {
    back: 'M55 100C51 56 72 40 100 40s49 16 45 60c-1 22 12 36 7 56c-2 10 4 20-4 32H52c-8-12-2-22-4-32c-5-20 8-34 7-56Z',
    front: 'M62 110C56 66 78 48 100 48s44 18 38 62c-4-20-22-26-30-42c-10 18-40 20-46 42Z',
  },
  bob: {
    back: 'M54 100C52 58 72 42 100 42s48 16 46 58c0 16 6 34-2 48c-14 8-74 8-88 0c-8-14-2-32-2-48Z',
    front:
      'M60 122C54 68 76 50 100 50s46 18 40 72c-8-10-9-24-11-38c-18-3-40-3-58 0c-2 14-3 28-11 38Z',
  },
  afro: {
    back: 'M100 22a22 22 0 0 1 32 8a22 22 0 0 1 23 24a22 22 0 0 1 8 32a21 21 0 0 1-10 30a20 20 0 0 1-25 18H72a20 20 0 0 1-25-18a21 21 0 0 1-10-30a22 22 0 0 1 8-32a22 22 0 0 1 23-24a22 22 0 0 1 32-8Z',
    front: 'M63 100C58 62 80 50 100 50s42 12 37 50c-5-22-18-30-37-30s-32 8-37 30Z',
  },
  short: {
    back: 'M64 100C56 60 76 46 100 46s44 14 36 54Z',
    front:
      'M65 104C54 76 62 58 72 52c6-16 44-20 58-4c14 8 14 32 5 56c-5-10-4-20-10-29c-16 4-34 0-48-3c-8 8-7 22-12 32Z',
  },
  bun: {
    back: 'M82 46a19 19 0 1 1 36 0c18 8 24 28 19 56H63c-5-28 1-48 19-56Z',
    front: 'M64 104C58 64 80 48 100 48s42 16 36 56c-6-20-24-26-36-38c-12 12-30 18-36 38Z',
  },
};

export interface HeadProps {
  person: keyof typeof illustrationColors.people;
  hairstyle: keyof typeof HAIRSTYLES;
  hairColor?: string;
  lipColor?: string;
  /** Shifts the features sideways, as when the head is turned. */
  turnOffset?: number;
  transform?: string;
  /** Drawn between the hair behind the head and the face, such as the shoulders. */
  children?: ReactNode;
}

/** A head centered on (100, 100), 70 units wide. */
export function Head({
  person,
  hairstyle,
  hairColor,
  lipColor,
  turnOffset = 0,
  transform,
  children,
}: HeadProps): ReactNode {
  const { skin, shade, hair, lips } = illustrationColors.people[person];
  const { back, front } = HAIRSTYLES[hairstyle];
  return (
    <G transform={transform}>
      <Path d={back} fill={hairColor ?? hair} />
      {children}
      <Path d="M86 130h28v26l8 7c-8 22-36 22-44 0l8-7Z" fill={skin} />
      <Path d="M86 130h28v16c-8 9-20 11-28 7Z" fill={shade} />
      <Ellipse cx={65} cy={107} rx={6} ry={9} fill={shade} />
      <Ellipse cx={135} cy={107} rx={6} ry={9} fill={shade} />
      <Path d="M65 96c0-28 14-40 35-40s35 12 35 40c0 30-17 49-35 49s-35-19-35-49Z" fill={skin} />
      <G transform={`translate(${turnOffset} 0)`} strokeLinecap="round">
        <Path d="M78 93q7-4 14-1M108 92q7-3 14 1" fill="none" stroke={hair} strokeWidth={2.6} />
        <Ellipse cx={86} cy={103} rx={3} ry={3.6} fill={illustrationColors.ink} />
        <Ellipse cx={114} cy={103} rx={3} ry={3.6} fill={illustrationColors.ink} />
        <Circle cx={80} cy={117} r={6.5} fill={lipColor ?? lips} fillOpacity={0.22} />
        <Circle
          cx={120 - turnOffset / 2}
          cy={117}
          r={6.5}
          fill={lipColor ?? lips}
          fillOpacity={0.22}
        />
        <Path d="M96 117q4 3 8 0" fill="none" stroke={shade} strokeWidth={2.4} />
        <Path d="M89 126q11 2 22 0q-4 8-11 8t-11-8Z" fill={lipColor ?? lips} />
      </G>
      <Path d={front} fill={hairColor ?? hair} />
    </G>
  );
}

/** A head and shoulders that fill a Tile. */
export function Portrait({ topColor, ...headProps }: HeadProps & { topColor: string }): ReactNode {
  return (
    <Head {...headProps}>
      <Path d="M20 300l4-76c3-40 24-54 56-62h40c32 8 53 22 56 62l4 76Z" fill={topColor} />
    </Head>
  );
}
