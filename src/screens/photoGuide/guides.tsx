import type { ReactNode } from 'react';
import { Rect } from 'react-native-svg';
import { Portrait } from '../../components/illustrations/Portrait';
import { StandingFigure } from '../../components/illustrations/StandingFigure';
import { TILE_SIZE } from '../../components/illustrations/Tile';
import { colors, illustrationColors } from '../../config/theme';

const { blush, cream, gold, olive, plum, sand, sky, teal, terracotta } = illustrationColors;

export interface GuideExample {
  caption: string;
  fill: string;
  drawing: ReactNode;
}

interface Guide {
  advice: string;
  goodExamples: GuideExample[];
  badExamples: GuideExample[];
}

const DARKNESS = <Rect {...TILE_SIZE} fill={colors.photoPage} fillOpacity={0.75} />;

export const GUIDES: Record<'selfie' | 'body', Guide> = {
  selfie: {
    advice:
      'Face a window and hold the phone at arm’s length, level with your eyes. Skip filters and colored lights.',
    goodExamples: [
      {
        caption: 'Even daylight',
        fill: cream,
        drawing: <Portrait person="deep" hairstyle="afro" topColor={gold} />,
      },
      {
        caption: 'Looking straight',
        fill: sky,
        drawing: <Portrait person="light" hairstyle="short" topColor={teal} />,
      },
      {
        caption: 'Hair off the face',
        fill: blush,
        drawing: <Portrait person="medium" hairstyle="bun" topColor={plum} />,
      },
    ],
    badExamples: [
      {
        caption: 'Too dark',
        fill: sky,
        drawing: (
          <>
            <Portrait person="light" hairstyle="bob" topColor={teal} />
            {DARKNESS}
          </>
        ),
      },
      {
        caption: 'Turned away',
        fill: sand,
        drawing: (
          <Portrait
            person="medium"
            hairstyle="long"
            topColor={olive}
            turnOffset={13}
            transform="rotate(16 100 170)"
          />
        ),
      },
      {
        caption: 'Two people',
        fill: cream,
        drawing: (
          <>
            <Portrait
              person="deep"
              hairstyle="short"
              topColor={terracotta}
              transform="translate(-20 24) scale(0.8)"
            />
            <Portrait
              person="light"
              hairstyle="bun"
              topColor={teal}
              transform="translate(60 50) scale(0.8)"
            />
          </>
        ),
      },
    ],
  },
  body: {
    advice:
      'Prop the phone at waist height, start the self-timer and step back. Stand straight, with your arms a little away from your sides.',
    goodExamples: [
      {
        caption: 'Head to toe',
        fill: cream,
        drawing: <StandingFigure person="deep" hairstyle="afro" topColor={gold} />,
      },
      {
        caption: 'Arms relaxed',
        fill: sky,
        drawing: <StandingFigure person="medium" hairstyle="short" topColor={terracotta} />,
      },
      {
        caption: 'Fitted clothes',
        fill: olive,
        drawing: <StandingFigure person="light" hairstyle="bun" topColor={cream} />,
      },
    ],
    badExamples: [
      {
        caption: 'Cropped',
        fill: sand,
        drawing: (
          <StandingFigure
            person="medium"
            hairstyle="bob"
            topColor={teal}
            transform="translate(-100 0) scale(2)"
          />
        ),
      },
      {
        caption: 'Arms crossed',
        fill: blush,
        drawing: <StandingFigure person="deep" hairstyle="short" topColor={cream} hasCrossedArms />,
      },
      {
        caption: 'Too dark',
        fill: sky,
        drawing: (
          <>
            <StandingFigure person="light" hairstyle="long" topColor={plum} />
            {DARKNESS}
          </>
        ),
      },
    ],
  },
};
