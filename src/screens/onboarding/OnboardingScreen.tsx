import { useState, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Stack } from '../../components/Stack';
import { Consent } from './Consent';
import { Slides } from './Slides';

export function OnboardingScreen(): ReactNode {
  const { top } = useSafeAreaInsets();
  const [hasSeenSlides, setHasSeenSlides] = useState(false);
  return (
    <Stack gap="none" isFlexible style={{ paddingTop: top }}>
      {hasSeenSlides ? <Consent /> : <Slides onFinish={() => setHasSeenSlides(true)} />}
    </Stack>
  );
}
