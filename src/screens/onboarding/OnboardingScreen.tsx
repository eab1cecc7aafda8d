import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import {
  ClosetIllustration,
  HairIllustration,
  ScanIllustration,
} from '../../components/illustrations/illustrations';
import { Footer } from '../../components/Screen';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { colors, radii, spacing } from '../../config/theme';
import type { ScreenProps } from '../../navigation/routes';

const SLIDES = [
  {
    Illustration: ScanIllustration,
    title: 'Find what suits you',
    text: 'One selfie shows your face shape, your undertone and your best colors, with the reasons why.',
  },
  {
    Illustration: HairIllustration,
    title: 'Try it before the salon',
    text: 'See new cuts and colors on your own photo, then show your stylist exactly what you want.',
  },
  {
    Illustration: ClosetIllustration,
    title: 'Love what you wear',
    text: 'Check your clothes against your colors, find new outfits and try pieces on before you buy.',
  },
];

export function OnboardingScreen({ navigation }: ScreenProps<'Onboarding'>): ReactNode {
  const [width, setWidth] = useState(0);
  const pagerRef = useRef<ScrollView>(null);
  const [slideIndex, setSlideIndex] = useState(0);

  function showNextSlide(): void {
    if (slideIndex === SLIDES.length - 1) {
      navigation.navigate('Consent');
    } else {
      pagerRef.current?.scrollTo({ x: (slideIndex + 1) * width });
    }
  }

  return (
    <SafeAreaView edges={['top']} style={styles.screen}>
      <Row style={styles.header}>
        <Text variant="section">Becoming</Text>
        <Button label="Skip" variant="plain" onPress={() => navigation.navigate('Consent')} />
      </Row>
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={event => setSlideIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
      >
        {SLIDES.map(({ Illustration, title, text }) => (
          <ScrollView key={title} style={{ width }} contentContainerStyle={styles.slide}>
            <View style={styles.illustration}>
              <Illustration />
            </View>
            <Text variant="hero" role="heading" isCentered>
              {title}
            </Text>
            <Text variant="lead" color="textSecondary" isCentered>
              {text}
            </Text>
          </ScrollView>
        ))}
      </ScrollView>
      <Footer>
        <Row
          accessible
          aria-label={`Slide ${slideIndex + 1} of ${SLIDES.length}`}
          gap="xs"
          style={styles.dots}
        >
          {SLIDES.map(({ title }, index) => (
            <View key={title} style={[styles.dot, index === slideIndex && styles.currentDot]} />
          ))}
        </Row>
        <Button label="Continue" onPress={showNextSlide} />
      </Footer>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    justifyContent: 'space-between',
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
  },
  slide: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
  },
  illustration: { flexGrow: 1, minHeight: 140, maxHeight: 340 },
  dots: { alignSelf: 'center', marginBottom: spacing.xs },
  dot: {
    width: spacing.xs,
    height: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  currentDot: { width: spacing.lg, backgroundColor: colors.text },
});
