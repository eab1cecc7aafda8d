import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { HairGeneration } from '../domain/entities';

export type CaptureSubject = 'selfie' | 'headAndShoulders' | 'body' | 'garment';
export type DocumentId = 'disclaimer' | 'privacy' | 'terms';

export type TabParamList = {
  Glow: undefined;
  Hair: undefined;
  Closet: undefined;
  Looks: undefined;
  Routine: undefined;
};

export type StackParamList = {
  Onboarding: undefined;
  Consent: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Scan: undefined;
  /** With `isForTryOn`, a garment is kept for this app run instead of being added to the closet. */
  Capture: { subject: CaptureSubject; isForTryOn?: boolean };
  PhotoGuide: { subject: 'selfie' | 'body' };
  Paywall: undefined;
  Analysis: { analysisId: string };
  Drape: { analysisId: string; colorHex: string };
  History: { isSelecting: boolean } | undefined;
  Compare: { resultIds: string[] };
  HairPreview: { generation: HairGeneration };
  Result: { resultId: string; isNew?: boolean };
  FullScreen: { resultId: string };
  ClosetItem: { itemId: string; isNew?: boolean };
  TryOn: { itemId: string } | undefined;
  BestLook: undefined;
  ProfilePhotos: undefined;
  Settings: undefined;
  Document: { documentId: DocumentId };
  Licenses: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  ScreenProps<'Tabs'>
>;
