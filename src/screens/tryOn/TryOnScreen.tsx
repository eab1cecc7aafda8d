import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { DeleteButton } from '../../components/DeleteButton';
import { GenerationLayout } from '../../components/GenerationLayout';
import { TryOnIllustration } from '../../components/illustrations/illustrations';
import { Text } from '../../components/Text';
import { useGenerateMutation } from '../../hooks/useGenerateMutation';
import { useJob } from '../../hooks/useJob';
import { useServices } from '../../hooks/useServices';
import { useAppStore } from '../../hooks/useStore';
import { useWaitUntilFocused } from '../../hooks/useWaitUntilFocused';
import type { ScreenProps } from '../../navigation/routes';
import { SINGLETON_ID } from '../../store/persistence/collections';
import { importUpload } from '../../store/photoThunks';
import { GarmentPicker } from './GarmentPicker';
import { useGarmentOptions } from './useGarmentOptions';

export function TryOnScreen({ navigation, route }: ScreenProps<'TryOn'>): ReactNode {
  const itemId = route.params?.itemId;
  const { photoPicker } = useServices();
  const store = useAppStore();
  const waitUntilFocused = useWaitUntilFocused();
  const job = useJob('tryOn');
  const generate = useGenerateMutation();
  const options = useGarmentOptions(itemId);
  const [selectedPath, setSelectedPath] = useState(
    options.find(option => option.params.garmentId === itemId)?.path,
  );
  const garment = options.find(option => option.path === selectedPath);

  function selectGarment(path: string): void {
    setSelectedPath(path);
    job.clearProblem();
  }

  const importGarment = useMutation({
    async mutationFn() {
      const [uri] = await photoPicker.pickPhotos(1);
      if (uri) {
        selectGarment((await store.dispatch(importUpload('garment', uri))).path);
      }
    },
  });

  async function photographGarment(): Promise<void> {
    const previousPhoto = store.getState().session.uploads.garment;
    navigation.navigate('Capture', { subject: 'garment', isForTryOn: true });
    await waitUntilFocused();
    const photo = store.getState().session.uploads.garment;
    if (photo && photo !== previousPhoto) selectGarment(photo.path);
  }

  function generateTryOn(): void {
    if (garment) {
      generate.mutate({
        kind: 'tryOn',
        title: garment.title,
        sourceAnalysisId: null,
        params: garment.params,
        garmentPath: garment.path,
      });
    }
  }

  return (
    <GenerationLayout
      title="See It On You"
      job={job}
      illustration={<TryOnIllustration />}
      headerAction={
        <DeleteButton noun="full-body photo" collection="bodyPhoto" id={SINGLETON_ID} />
      }
      button={{
        kind: 'tryOn',
        isDisabled: !garment,
        isBusy: generate.isPending,
        onPress: generateTryOn,
      }}
    >
      <Text color="textSecondary" numberOfLines={2}>
        {garment?.title ?? 'Choose a piece to try on.'}
      </Text>
      <GarmentPicker
        options={options}
        selectedOption={garment}
        isImporting={importGarment.isPending}
        onSelect={selectGarment}
        onOpenCamera={photographGarment}
        onOpenLibrary={importGarment.mutate}
      />
    </GenerationLayout>
  );
}
