import type { ReactNode } from 'react';
import { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { colors, illustrationColors } from '../../config/theme';
import { Canvas } from './Canvas';
import { GarmentShape } from './GarmentShape';
import { Portrait } from './Portrait';
import { StandingFigure } from './StandingFigure';
import { Tile, TILE_SIZE } from './Tile';

const { blush, cream, denim, gold, olive, plum, sand, sky, teal, terracotta, berry, people } =
  illustrationColors;

const SCAN_SWATCHES = [
  { cx: 46, cy: 70, r: 22, fill: terracotta },
  { cx: 30, cy: 122, r: 16, fill: gold },
  { cx: 52, cy: 170, r: 20, fill: olive },
  { cx: 270, cy: 96, r: 22, fill: teal },
  { cx: 280, cy: 152, r: 17, fill: plum },
];

interface TileContent {
  fill: string;
  content: ReactNode;
}

function TileFan({
  left,
  center,
  right,
}: Record<'left' | 'center' | 'right', TileContent>): ReactNode {
  return (
    <Canvas width={360} height={240}>
      <Tile fill={left.fill} transform="translate(0 58) rotate(-9) scale(0.64)">
        {left.content}
      </Tile>
      <Tile fill={right.fill} transform="translate(233 38) rotate(9) scale(0.64)">
        {right.content}
      </Tile>
      <Rect x={98} y={20} width={164} height={187} rx={21} fill={colors.page} />
      <Tile fill={center.fill} transform="translate(102 24) scale(0.78)">
        {center.content}
      </Tile>
    </Canvas>
  );
}

export function SingleTile({ fill, children }: { fill: string; children: ReactNode }): ReactNode {
  return (
    <Canvas {...TILE_SIZE}>
      <Tile fill={fill}>{children}</Tile>
    </Canvas>
  );
}

function Sparkle({ transform }: { transform: string }): ReactNode {
  return (
    <Path
      d="M0-12Q2-2 12 0Q2 2 0 12Q-2 2-12 0Q-2-2 0-12Z"
      fill={colors.text}
      transform={transform}
    />
  );
}

export function ScanIllustration(): ReactNode {
  return (
    <Canvas width={320} height={240}>
      <Tile fill={cream} transform="translate(60 5)">
        <Portrait
          person="medium"
          hairstyle="bun"
          topColor={teal}
          transform="translate(-12 0) scale(1.12)"
        />
        <Ellipse
          cx={100}
          cy={112}
          rx={56}
          ry={68}
          fill="none"
          stroke={terracotta}
          strokeWidth={2.5}
          strokeDasharray="1 8"
          strokeLinecap="round"
        />
      </Tile>
      {SCAN_SWATCHES.map(swatch => (
        <Circle key={swatch.fill} {...swatch} stroke={colors.page} strokeWidth={4} />
      ))}
    </Canvas>
  );
}

export function HairIllustration(): ReactNode {
  return (
    <TileFan
      left={{
        fill: sky,
        content: <Portrait person="deep" hairstyle="bob" hairColor={berry} topColor={cream} />,
      }}
      center={{
        fill: gold,
        content: (
          <Portrait person="deep" hairstyle="afro" topColor={cream} transform="translate(0 8)" />
        ),
      }}
      right={{
        fill: blush,
        content: (
          <Portrait
            person="deep"
            hairstyle="long"
            hairColor={people.medium.hair}
            topColor={cream}
          />
        ),
      }}
    />
  );
}

export function ClosetIllustration(): ReactNode {
  return (
    <TileFan
      left={{
        fill: cream,
        content: (
          <GarmentShape category="top" fill={terracotta} transform="translate(14 42) scale(1.45)" />
        ),
      }}
      center={{
        fill: sky,
        content: <StandingFigure person="light" hairstyle="short" topColor={terracotta} />,
      }}
      right={{
        fill: sand,
        content: (
          <GarmentShape
            category="outerwear"
            fill={olive}
            transform="translate(42 42) scale(1.45)"
          />
        ),
      }}
    />
  );
}

export function RoutineIllustration(): ReactNode {
  return (
    <TileFan
      left={{ fill: sky, content: <Circle cx={88} cy={115} r={46} fill={gold} /> }}
      center={{
        fill: blush,
        content: (
          <Portrait person="light" hairstyle="bun" topColor={cream} transform="translate(0 10)" />
        ),
      }}
      right={{
        fill: denim,
        content: <Path d="M116 66a50 50 0 1 0 46 66a42 42 0 0 1-46-66Z" fill={cream} />,
      }}
    />
  );
}

export function TryOnIllustration(): ReactNode {
  return (
    <SingleTile fill={sand}>
      <StandingFigure person="deep" hairstyle="bun" topColor={teal} transform="translate(-16 0)" />
      <Circle cx={154} cy={56} r={30} fill={cream} />
      <GarmentShape category="top" fill={teal} transform="translate(133 35) scale(0.42)" />
    </SingleTile>
  );
}

export function BestLookIllustration(): ReactNode {
  return (
    <SingleTile fill={blush}>
      <Portrait
        person="medium"
        hairstyle="long"
        lipColor={berry}
        topColor={plum}
        transform="translate(0 6)"
      />
      <Sparkle transform="translate(166 42) scale(1.3)" />
      <Sparkle transform="translate(28 84) scale(0.9)" />
    </SingleTile>
  );
}

export function ProfilePhotoIllustration(): ReactNode {
  return (
    <SingleTile fill={sky}>
      <Circle cx={164} cy={44} r={18} fill={cream} />
      <Rect y={122} width={200} height={48} fill={teal} />
      <Rect y={170} width={200} height={60} fill={sand} />
      <Portrait person="light" hairstyle="short" topColor={cream} transform="translate(0 6)" />
    </SingleTile>
  );
}
