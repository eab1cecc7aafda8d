import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../../config/theme';
import type { CaptureSubject } from '../../navigation/routes';

/** Closed outlines in a 300 × 400 box. */
const OUTLINES: Record<CaptureSubject, string> = {
  selfie: 'M150 62a98 130 0 1 0 0 260a98 130 0 1 0 0-260Z',
  headAndShoulders:
    'M150 78c-34 0-56 26-56 68c0 26 12 50 32 62v22c-50 10-96 26-100 110h248c-4-84-50-100-100-110v-22c20-12 32-36 32-62c0-42-22-68-56-68Z',
  body: 'M150 20c-12 0-19 9-19 22c0 9 4 17 10 21v9c-22 4-32 8-36 24l-21 98l13 4l24-82l3 44c-6 16-7 30-6 46l6 138h20l6-134l6 134h20l6-138c1-16 0-30-6-46l3-44l24 82l13-4l-21-98c-4-16-14-20-36-24v-9c6-4 10-12 10-21c0-13-7-22-19-22Z',
  garment:
    'M44 30h212a20 20 0 0 1 20 20v268a20 20 0 0 1-20 20h-212a20 20 0 0 1-20-20v-268a20 20 0 0 1 20-20Z',
};
/** Reaches past the box, so that the scrim covers a view of any proportions. */
const SURROUND = 'M-1000 -1000h2300v2400h-2300Z';

export function FramingOverlay({
  subject,
  isAligned,
}: {
  subject: CaptureSubject;
  isAligned: boolean;
}): ReactNode {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 300 400">
        <Path
          d={SURROUND + OUTLINES[subject]}
          fillRule="evenodd"
          fill={colors.photoPage}
          fillOpacity={0.45}
        />
        <Path
          d={OUTLINES[subject]}
          fill="none"
          stroke={isAligned ? colors.success : colors.text}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
