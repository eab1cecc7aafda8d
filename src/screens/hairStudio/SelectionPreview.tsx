import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { HairCut } from '../../../contract/catalog';
import type { HairColor } from '../../../contract/hairColors';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { colors, radii } from '../../config/theme';
import type { AnalysisReading } from '../../hooks/useLatestAnalysis';
import { CutPicture } from './CutPicture';

const COLOR_PREVIEW_CUT_ID = 'long-layers';

interface SelectionPreviewProps {
  cut: HairCut | undefined;
  color: HairColor | undefined;
  analysis: AnalysisReading;
  /** Shown under the description. */
  children: ReactNode;
}

function describeColor(color: HairColor | undefined, { undertone }: AnalysisReading): string {
  if (!color) return 'In your own color';
  return color.undertones.includes(undertone)
    ? `In ${color.name}, which suits your ${undertone} undertone`
    : `In ${color.name}`;
}

export function SelectionPreview({
  cut,
  color,
  analysis,
  children,
}: SelectionPreviewProps): ReactNode {
  const hasSelection = Boolean(cut ?? color);
  return (
    <Row gap="md">
      <View style={styles.picture}>
        <CutPicture cutId={cut?.id ?? COLOR_PREVIEW_CUT_ID} colorId={color?.id ?? null} />
      </View>
      <Stack gap="none" isFlexible>
        <Stack accessible aria-live="polite" gap="xxs">
          <Text variant="button">
            {hasSelection ? (cut?.name ?? 'Your own cut') : 'Pick a cut or a color'}
          </Text>
          <Text variant="caption" color="textSecondary">
            {hasSelection ? describeColor(color, analysis) : 'Mannequin previews are free.'}
          </Text>
        </Stack>
        {children}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  picture: {
    width: '28%',
    aspectRatio: 4 / 5,
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: colors.placeholder,
  },
});
