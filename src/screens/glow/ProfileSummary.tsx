import { capitalize } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { SparklesIcon } from '../../components/icons';
import { Row, Stack } from '../../components/Stack';
import { StoredImage } from '../../components/StoredImage';
import { Text } from '../../components/Text';
import { colors, radii } from '../../config/theme';
import type { Analysis } from '../../domain/entities';
import { formatDate, formatSignedNumber } from '../../domain/formatting';

export function ProfileSummary({
  analysis,
  glowChange,
}: {
  analysis: Analysis;
  glowChange: number | null;
}): ReactNode {
  return (
    <Row gap="md">
      {analysis.thumbnailPath !== null && (
        <StoredImage path={analysis.thumbnailPath} style={styles.photo} />
      )}
      <Stack gap="xs" isFlexible>
        <Text variant="caption" color="textMuted">
          Scanned {formatDate(analysis.createdAt)}
        </Text>
        <Stack gap="none">
          <Text variant="title">{capitalize(analysis.faceShape)} face</Text>
          <Text variant="lead" color="textSecondary">
            {capitalize(analysis.undertone)} undertone
          </Text>
        </Stack>
        <Row gap="xs" isWrapping>
          <Badge icon={SparklesIcon} label={`Glow ${analysis.glowLevel}`} />
          {glowChange ? (
            <Badge
              label={formatSignedNumber(glowChange)}
              tone={glowChange > 0 ? 'success' : 'chip'}
            />
          ) : null}
        </Row>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  photo: {
    width: '38%',
    aspectRatio: 4 / 5,
    borderRadius: radii.dialog,
    backgroundColor: colors.placeholder,
  },
});
