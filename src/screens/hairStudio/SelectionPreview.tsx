import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { HairCut } from '../../../contract/catalog';
import type { HairColor } from '../../../contract/hairColors';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { colors, radii, spacing } from '../../config/theme';
import type { Analysis } from '../../domain/entities';
import { CutPicture } from './CutPicture';

const COLOR_PREVIEW_CUT_ID = 'long-layers';

interface SelectionPreviewProps {
  cut: HairCut | undefined;
  color: HairColor | undefined;
  analysis: Analysis;
}

function describeColor(color: HairColor | undefined, { undertone }: Analysis): string {
  if (!color) return 'In your own color';
  return color.undertones.includes(undertone)
    ? `In ${color.name}, which suits your ${undertone} undertone`
    : `In ${color.name}`;
}

export function SelectionPreview({ cut, color, analysis }: SelectionPreviewProps): ReactNode {
  const hasSelection = Boolean(cut ?? color);
  return (
    <Row accessible aria-live="polite" gap="md" style={styles.preview}>
      <View style={styles.picture}>
        <CutPicture cutId={cut?.id ?? COLOR_PREVIEW_CUT_ID} colorId={color?.id ?? null} />
      </View>
      <Stack gap="xxs" isFlexible>
        <Text variant="section">
          {hasSelection ? (cut?.name ?? 'Your own cut') : 'Pick a cut or a color'}
        </Text>
        <Text color="textSecondary">
          {hasSelection ? describeColor(color, analysis) : 'Previews on the mannequin are free.'}
        </Text>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  preview: { paddingTop: spacing.sm },
  picture: {
    width: '28%',
    aspectRatio: 4 / 5,
    borderRadius: radii.thumbnail,
    overflow: 'hidden',
    backgroundColor: colors.placeholder,
  },
});
