import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChevronRightIcon, ColumnsIcon, ImagesIcon } from '../../components/icons';
import {
  BestLookIllustration,
  ProfilePhotoIllustration,
  TryOnIllustration,
} from '../../components/illustrations/illustrations';
import { TILE_SIZE } from '../../components/illustrations/Tile';
import { Notice } from '../../components/Notice';
import { ScanButton } from '../../components/ScanButton';
import { ScrollScreen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors, spacing } from '../../config/theme';
import { COMPARE_COUNT_RANGE } from '../../domain/history';
import { useRemainingCount } from '../../hooks/useAllowanceQuery';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useHasRoomForColumns } from '../../hooks/useHasRoomForColumns';
import { useAppSelector } from '../../hooks/useStore';
import { selectLatestAnalysisId, selectResults } from '../../store/selectors';
import { ResultGrid } from './ResultGrid';

const RECENT_RESULT_COUNT = 6;
const FEATURES = [
  {
    kind: 'tryOn',
    routeName: 'TryOn',
    title: 'See It On You',
    description: 'Try clothes on your photo before you buy.',
    Illustration: TryOnIllustration,
  },
  {
    kind: 'bestLook',
    routeName: 'BestLook',
    title: 'Best Look',
    description: 'Your makeup and hair advice, on your photo.',
    Illustration: BestLookIllustration,
  },
  {
    kind: 'profile',
    routeName: 'ProfilePhotos',
    title: 'Profile Photos',
    description: 'You in a café, by the sea and beyond.',
    Illustration: ProfilePhotoIllustration,
  },
] as const;

function FeatureCard({
  kind,
  routeName,
  title,
  description,
  Illustration,
}: (typeof FEATURES)[number]): ReactNode {
  const navigation = useAppNavigation();
  const hasRoomForColumns = useHasRoomForColumns();
  const remainingCount = useRemainingCount(kind);
  const remainingText = remainingCount === null ? null : `${remainingCount} left this week`;
  return (
    <Touchable
      label={remainingText ? `${title}, ${remainingText}` : title}
      accessibilityHint={description}
      onPress={() => navigation.navigate(routeName)}
    >
      <Card style={styles.feature}>
        {hasRoomForColumns && (
          <View style={styles.illustration}>
            <Illustration />
          </View>
        )}
        <Stack gap="xxs" isFlexible>
          <Text variant="section">{title}</Text>
          <Text color="textSecondary">{description}</Text>
          {remainingText !== null && (
            <Row>
              <Badge label={remainingText} />
            </Row>
          )}
        </Stack>
        <ChevronRightIcon size={18} color={colors.textMuted} />
      </Card>
    </Touchable>
  );
}

export function LooksScreen(): ReactNode {
  const navigation = useAppNavigation();
  const results = useAppSelector(selectResults);
  const hasAnalysis = useAppSelector(selectLatestAnalysisId) !== undefined;
  return (
    <ScrollScreen title="Looks" needsConnection>
      <Stack>
        {FEATURES.map(feature => (
          <FeatureCard key={feature.kind} {...feature} />
        ))}
      </Stack>
      <Section
        title="Recent"
        accessory={
          results.length > 0 && (
            <Button
              label="See all"
              variant="plain"
              onPress={() => navigation.navigate('History')}
            />
          )
        }
      >
        {results.length > 0 ? (
          <ResultGrid results={results.slice(0, RECENT_RESULT_COUNT)} />
        ) : (
          <Notice
            icon={ImagesIcon}
            title="No looks yet"
            message={
              hasAnalysis
                ? 'Choose one above. Your results are saved here.'
                : 'Start with a scan, so that each look is made for you.'
            }
          >
            {!hasAnalysis && <ScanButton />}
          </Notice>
        )}
        {results.length >= COMPARE_COUNT_RANGE.min && (
          <Button
            label="Compare side by side"
            icon={ColumnsIcon}
            variant="secondary"
            onPress={() => navigation.navigate('History', { isSelecting: true })}
          />
        )}
      </Section>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  feature: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm },
  illustration: { width: '27%', aspectRatio: TILE_SIZE.width / TILE_SIZE.height },
});
