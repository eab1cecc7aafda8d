import type { ReactNode } from 'react';
import { CameraCapture } from '../../components/camera/CameraCapture';
import { IconButton } from '../../components/IconButton';
import { CircleQuestionMarkIcon } from '../../components/icons';
import { Screen } from '../../components/Screen';
import { useAppDispatch } from '../../hooks/useStore';
import type { CaptureSubject, ScreenProps } from '../../navigation/routes';
import { addClosetItem } from '../../store/closetThunks';
import { importBodyPhoto, importUpload } from '../../store/photoThunks';

const TITLES: Record<CaptureSubject, string> = {
  selfie: 'Take a selfie',
  headAndShoulders: 'Head and shoulders',
  body: 'Full-body photo',
  garment: 'Add to closet',
};

export function CaptureScreen({ navigation, route }: ScreenProps<'Capture'>): ReactNode {
  const { subject } = route.params;
  const dispatch = useAppDispatch();

  async function importPhoto(uri: string): Promise<void> {
    if (subject === 'garment') {
      const addedItemId = await dispatch(addClosetItem(uri));
      if (navigation.isFocused())
        navigation.popTo('Tabs', { screen: 'Closet', params: { addedItemId } });
      return;
    }
    await (subject === 'body'
      ? dispatch(importBodyPhoto(uri))
      : dispatch(importUpload('selfie', uri)));
    if (navigation.isFocused()) navigation.goBack();
  }

  function openGuide(): void {
    navigation.navigate('PhotoGuide', { subject: subject === 'body' ? 'body' : 'selfie' });
  }

  return (
    <Screen
      title={TITLES[subject]}
      isModal
      isPhotoPage
      actions={
        subject !== 'garment' && (
          <IconButton icon={CircleQuestionMarkIcon} label="Photo guide" onPress={openGuide} />
        )
      }
    >
      <CameraCapture subject={subject} onPhoto={importPhoto} />
    </Screen>
  );
}
