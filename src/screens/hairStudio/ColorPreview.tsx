import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Undertone } from '../../../contract/color';
import type { HairColor } from '../../../contract/hairColors';
import { Card } from '../../components/Card';
import { CutPicture } from '../../components/CutPicture';
import { AdaptiveRow, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { colors, radii } from '../../config/theme';

const PREVIEW_CUT_ID = 'long-layers';

interface ColorPreviewProps {
  color: HairColor | undefined;
  undertone: Undertone;
}

function describeColor({ color, undertone }: ColorPreviewProps): string {
  if (!color) return 'Your cut stays as it is.';
  return color.undertones.includes(undertone)
    ? `Suits your ${undertone} undertone.`
    : `A bolder choice for your ${undertone} undertone.`;
}

/** Shows a color on the mannequin while the cuts, which otherwise show it, are disabled. */
export function ColorPreview(props: ColorPreviewProps): ReactNode {
  return (
    <Card accessible>
      <AdaptiveRow gap="md">
        <View style={styles.picture}>
          <CutPicture cutId={PREVIEW_CUT_ID} colorId={props.color?.id ?? null} />
        </View>
        <Stack gap="xxs" style={styles.texts}>
          <Text variant="section">{props.color?.name ?? 'Pick a color'}</Text>
          <Text color="textSecondary">{describeColor(props)}</Text>
        </Stack>
      </AdaptiveRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  picture: {
    width: '44%',
    aspectRatio: 4 / 5,
    borderRadius: radii.thumbnail,
    overflow: 'hidden',
    backgroundColor: colors.placeholder,
  },
  texts: { flexShrink: 1 },
});
