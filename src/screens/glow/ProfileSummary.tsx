import { capitalize } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Stack } from '../../components/Stack';
import { StoredImage } from '../../components/StoredImage';
import { Swatch } from '../../components/Swatch';
import { Text } from '../../components/Text';
import { colors, radii } from '../../config/theme';
import type { AnalysisReading } from '../../domain/entities';
import { formatDate } from '../../domain/formatting';

export function ProfileSummary({
  thumbnailPath,
  createdAt,
  faceShape,
  undertone,
  bestColors,
}: AnalysisReading): ReactNode {
  return (
    <Row gap="md">
      {thumbnailPath !== null && <StoredImage path={thumbnailPath} style={styles.photo} />}
      <Stack gap="xs" isFlexible>
        <Text variant="caption" color="textMuted">
          Scanned {formatDate(createdAt)}
        </Text>
        <Stack gap="none">
          <Text variant="title">{capitalize(faceShape)} face</Text>
          <Text variant="lead" color="textSecondary">
            {capitalize(undertone)} undertone
          </Text>
        </Stack>
        <Row gap="xxs">
          {bestColors.map(({ hex }) => (
            <Swatch key={hex} hex={hex} size={22} />
          ))}
        </Row>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  photo: {
    width: '36%',
    aspectRatio: 4 / 5,
    borderRadius: radii.dialog,
    backgroundColor: colors.placeholder,
  },
});
