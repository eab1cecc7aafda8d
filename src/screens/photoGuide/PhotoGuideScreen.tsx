import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { CheckIcon, XIcon } from '../../components/icons';
import { SingleTile } from '../../components/illustrations/illustrations';
import { TILE_SIZE } from '../../components/illustrations/Tile';
import { ScrollScreen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { colors, radii, spacing } from '../../config/theme';
import type { ScreenProps } from '../../navigation/routes';
import { GUIDES, type GuideExample } from './guides';

function Examples({ examples, isGood }: { examples: GuideExample[]; isGood: boolean }): ReactNode {
  const MarkIcon = isGood ? CheckIcon : XIcon;
  return (
    <Section title={isGood ? 'Works well' : 'Best avoided'}>
      <Row style={styles.examples}>
        {examples.map(({ caption, fill, drawing }) => (
          <Stack key={caption} gap="xs" isFlexible>
            <View style={styles.picture}>
              <SingleTile fill={fill}>{drawing}</SingleTile>
              <View
                style={[styles.mark, { backgroundColor: isGood ? colors.success : colors.danger }]}
              >
                <MarkIcon size={14} strokeWidth={3.5} color={colors.textInverse} />
              </View>
            </View>
            <Text variant="caption" color="textSecondary" isCentered>
              {caption}
            </Text>
          </Stack>
        ))}
      </Row>
    </Section>
  );
}

export function PhotoGuideScreen({ navigation, route }: ScreenProps<'PhotoGuide'>): ReactNode {
  const { advice, goodExamples, badExamples } = GUIDES[route.params.subject];
  return (
    <ScrollScreen
      title="Photo guide"
      isModal
      footer={<Button label="Got it" onPress={navigation.goBack} />}
    >
      <Text variant="lead" color="textSecondary">
        {advice}
      </Text>
      <Examples examples={goodExamples} isGood />
      <Examples examples={badExamples} isGood={false} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  examples: { alignItems: 'flex-start' },
  picture: { aspectRatio: TILE_SIZE.width / TILE_SIZE.height },
  mark: {
    position: 'absolute',
    right: -spacing.xxs,
    bottom: -spacing.xxs,
    padding: spacing.xxs,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.page,
  },
});
