import type { ReactNode } from 'react';
import { CameraCapture } from '../../components/camera/CameraCapture';
import { IconButton } from '../../components/IconButton';
import { CircleQuestionMarkIcon } from '../../components/icons';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/Toast';
import { formatCount } from '../../domain/formatting';
import type { Problem } from '../../domain/problem';
import { PROBLEM_MESSAGES } from '../../domain/problemMessages';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { CaptureSubject, ScreenProps } from '../../navigation/routes';
import { addClosetItem, addClosetItems } from '../../store/closetThunks';
import { importBodyPhoto, importUpload } from '../../store/photoThunks';
import { selectClosetCapacity } from '../../store/selectors';

const TITLES: Record<CaptureSubject, string> = {
  selfie: 'Take a selfie',
  headAndShoulders: 'Head and shoulders',
  body: 'Full-body photo',
  garment: 'Add to closet',
};

function showImportProblems(problems: Problem[]): void {
  if (problems[0]) {
    const { title, advice } = PROBLEM_MESSAGES[problems[0].code];
    showToast({
      type: 'error',
      title: `${formatCount(problems.length, 'photo')} not added`,
      message: `${title}. ${advice}`,
    });
  }
}

export function CaptureScreen({ navigation, route }: ScreenProps<'Capture'>): ReactNode {
  const { subject, isForTryOn } = route.params;
  const dispatch = useAppDispatch();
  const closetCapacity = useAppSelector(selectClosetCapacity);

  async function importPhoto(uri: string): Promise<void> {
    await (subject === 'body'
      ? dispatch(importBodyPhoto(uri))
      : dispatch(importUpload(subject === 'garment' ? 'garment' : 'selfie', uri)));
    if (navigation.isFocused()) navigation.goBack();
  }

  async function addToCloset(uri: string, ...otherUris: string[]): Promise<void> {
    if (otherUris.length > 0) {
      // Closet shows the progress.
      navigation.goBack();
      showImportProblems(await dispatch(addClosetItems([uri, ...otherUris])));
      return;
    }
    const itemId = await dispatch(addClosetItem(uri));
    if (navigation.isFocused()) navigation.replace('ClosetItem', { itemId, isNew: true });
  }

  function openGuide(): void {
    navigation.navigate('PhotoGuide', { subject: subject === 'body' ? 'body' : 'selfie' });
  }

  return (
    <Screen
      title={isForTryOn ? 'Piece to try on' : TITLES[subject]}
      isModal
      isPhotoPage
      actions={
        subject !== 'garment' && (
          <IconButton icon={CircleQuestionMarkIcon} label="Photo guide" onPress={openGuide} />
        )
      }
    >
      {subject === 'garment' && !isForTryOn ? (
        <CameraCapture subject={subject} maxPhotoCount={closetCapacity} onPhotos={addToCloset} />
      ) : (
        <CameraCapture subject={subject} onPhotos={importPhoto} />
      )}
    </Screen>
  );
}
