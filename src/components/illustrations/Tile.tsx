import { useId, type ReactNode } from 'react';
import { ClipPath, Defs, G, Rect } from 'react-native-svg';

export const TILE_SIZE = { width: 200, height: 230 };

/** A rounded picture frame that clips its children. */
export function Tile({
  fill,
  transform,
  children,
}: {
  fill: string;
  transform?: string;
  children: ReactNode;
}): ReactNode {
  const clipId = useId();
  return (
    <G transform={transform}>
      <Defs>
        <ClipPath id={clipId}>
          <Rect {...TILE_SIZE} rx={22} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>
        <Rect {...TILE_SIZE} fill={fill} />
        {children}
      </G>
    </G>
  );
}
