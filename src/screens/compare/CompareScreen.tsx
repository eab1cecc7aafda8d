import { chunk } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Screen } from '../../components/Screen';
import { Row, Stack } from '../../components/Stack';
import { StoredImage } from '../../components/StoredImage';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors, radii, spacing, typography } from '../../config/theme';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';

/** A narrower picture would crop the sides of a haircut. */
const MIN_ASPECT_RATIO = 3 / 4;

/** Fits two to four looks on the screen at once. */
export function CompareScreen({ navigation, route }: ScreenProps<'Compare'>): ReactNode {
  const results = useAppSelector(
    state => route.params.resultIds.flatMap(id => state.records.results[id] ?? []),
    shallowEqual,
  );
  const bottomInset = useBottomInset();
  const { width, fontScale } = useWindowDimensions();
  const captionHeight = 2 * typography.badge.lineHeight * fontScale;
  const maxHeight = width / 2 / MIN_ASPECT_RATIO + captionHeight;
  return (
    <Screen title="Side by side" isPhotoPage>
      <Stack isFlexible style={[styles.rows, { paddingBottom: bottomInset }]}>
        {chunk(results, 2).map((rowResults, rowIndex) => (
          <Row key={rowIndex} gap="none" isFlexible style={[styles.row, { maxHeight }]}>
            {rowResults.map(({ id, title, imagePath }) => (
              <Touchable
                key={id}
                label={title}
                onPress={() => navigation.navigate('Result', { resultId: id })}
                style={styles.cell}
              >
                <StoredImage path={imagePath} style={styles.photo} />
                <Text
                  variant="badge"
                  numberOfLines={2}
                  isCentered
                  style={{ minHeight: captionHeight }}
                >
                  {title}
                </Text>
              </Touchable>
            ))}
          </Row>
        ))}
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  rows: { justifyContent: 'center', paddingHorizontal: spacing.xxs },
  row: { alignItems: 'stretch', justifyContent: 'center' },
  cell: { width: '50%', gap: spacing.xs, paddingHorizontal: spacing.xxs },
  photo: { flex: 1, borderRadius: radii.card, backgroundColor: colors.placeholder },
});
