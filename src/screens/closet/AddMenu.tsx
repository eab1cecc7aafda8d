import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { CameraIcon, ImagesIcon } from '../../components/icons';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { formatCount } from '../../domain/formatting';
import { PROBLEM_MESSAGES } from '../../domain/problemMessages';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch } from '../../hooks/useStore';
import { addClosetItems } from '../../store/closetThunks';

interface AddMenuProps {
  remainingCapacity: number;
  /** Called when exactly one photo was added from the library. */
  onItemAdded: (itemId: string) => void;
  onClose: () => void;
}

export function AddMenu({ remainingCapacity, onItemAdded, onClose }: AddMenuProps): ReactNode {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const { photoPicker } = useServices();

  const importPhotos = useMutation({
    async mutationFn() {
      // On iOS the picker is presented by this dialog, so closing it sooner would close both.
      const uris = await photoPicker.pickPhotos(remainingCapacity).finally(onClose);
      const { itemIds, problems } = await dispatch(addClosetItems(uris));
      if (problems[0]) {
        const { title, advice } = PROBLEM_MESSAGES[problems[0].code];
        showToast({
          type: 'error',
          title: `${formatCount(problems.length, 'photo')} not added`,
          message: `${title}. ${advice}`,
        });
      } else if (itemIds[0] && itemIds.length === 1) {
        onItemAdded(itemIds[0]);
      }
    },
  });

  function openCamera(): void {
    onClose();
    navigation.navigate('Capture', { subject: 'garment' });
  }

  return (
    <Dialog title="Add to your closet" onClose={onClose}>
      <Text color="textSecondary">
        Show one piece laid flat or on a hanger, or a whole outfit as you wear it.
      </Text>
      <Stack gap="xs">
        <Button label="Take a photo" icon={CameraIcon} onPress={openCamera} />
        <Button
          label="Choose from library"
          icon={ImagesIcon}
          variant="secondary"
          isBusy={importPhotos.isPending}
          onPress={importPhotos.mutate}
        />
        <Button label="Cancel" variant="plain" onPress={onClose} />
      </Stack>
    </Dialog>
  );
}
