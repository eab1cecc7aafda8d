import {
  DarkTheme,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState, type ReactNode } from 'react';
import { colors } from '../config/theme';
import { useServices } from '../hooks/useServices';
import { useAppSelector } from '../hooks/useStore';
import { BestLookScreen } from '../screens/bestLook/BestLookScreen';
import { CaptureScreen } from '../screens/capture/CaptureScreen';
import { ClosetItemScreen } from '../screens/closet/ClosetItemScreen';
import { CompareScreen } from '../screens/compare/CompareScreen';
import { AnalysisScreen } from '../screens/glow/AnalysisScreen';
import { DrapeScreen } from '../screens/glow/DrapeScreen';
import { HairPreviewScreen } from '../screens/hairStudio/HairPreviewScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { ConsentScreen } from '../screens/onboarding/ConsentScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { PhotoGuideScreen } from '../screens/photoGuide/PhotoGuideScreen';
import { ProfilePhotosScreen } from '../screens/profilePhotos/ProfilePhotosScreen';
import { FullScreenResultScreen } from '../screens/result/FullScreenResultScreen';
import { ResultScreen } from '../screens/result/ResultScreen';
import { ScanScreen } from '../screens/scan/ScanScreen';
import { DocumentScreen } from '../screens/settings/DocumentScreen';
import { LicensesScreen } from '../screens/settings/LicensesScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TryOnScreen } from '../screens/tryOn/TryOnScreen';
import { selectSettings } from '../store/selectors';
import { JobPills } from './JobPills';
import type { StackParamList } from './routes';
import { Tabs } from './Tabs';
import { useJobAnnouncements } from './useJobAnnouncements';

const Stack = createNativeStackNavigator<StackParamList>();

const THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.page, primary: colors.accent },
};

export function RootNavigator(): ReactNode {
  const { reminders } = useServices();
  const navigation = useNavigationContainerRef<StackParamList>();
  const isOnboarded = useAppSelector(state => selectSettings(state).disclaimerAccepted);
  const [routeName, setRouteName] = useState<string>();

  useJobAnnouncements(navigation);
  useEffect(
    () =>
      reminders.subscribeToPresses(() =>
        navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Routine' })),
      ),
    [reminders, navigation],
  );

  return (
    <NavigationContainer
      ref={navigation}
      theme={THEME}
      onStateChange={() => setRouteName(navigation.getCurrentRoute()?.name)}
    >
      <Stack.Navigator
        initialRouteName={isOnboarded ? 'Tabs' : 'Onboarding'}
        screenOptions={{ headerShown: false }}
      >
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        <Stack.Screen name="Consent" component={ConsentScreen} />
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Analysis" component={AnalysisScreen} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="Compare" component={CompareScreen} />
        <Stack.Screen name="HairPreview" component={HairPreviewScreen} />
        <Stack.Screen name="Result" component={ResultScreen} />
        <Stack.Screen name="ClosetItem" component={ClosetItemScreen} />
        <Stack.Screen name="TryOn" component={TryOnScreen} />
        <Stack.Screen name="BestLook" component={BestLookScreen} />
        <Stack.Screen name="ProfilePhotos" component={ProfilePhotosScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Document" component={DocumentScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
        {/* These are cards, not native modals, which on iOS would cover toasts and job pills. */}
        <Stack.Group screenOptions={{ animation: 'slide_from_bottom', animationDuration: 300 }}>
          <Stack.Screen name="Scan" component={ScanScreen} />
          <Stack.Screen name="Capture" component={CaptureScreen} />
          <Stack.Screen name="PhotoGuide" component={PhotoGuideScreen} />
          <Stack.Screen name="Paywall" component={PaywallScreen} />
          <Stack.Screen name="Drape" component={DrapeScreen} />
          {/* From iOS 26 on, a swipe anywhere goes back, which competes with panning the photo. */}
          <Stack.Screen
            name="FullScreen"
            component={FullScreenResultScreen}
            options={{ gestureEnabled: false }}
          />
        </Stack.Group>
      </Stack.Navigator>
      <JobPills routeName={routeName} />
    </NavigationContainer>
  );
}
