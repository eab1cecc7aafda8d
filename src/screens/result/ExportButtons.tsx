import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { IconButton } from '../../components/IconButton';
import { DownloadIcon, ShareIcon } from '../../components/icons';
import { showToast } from '../../components/Toast';
import { useServices } from '../../hooks/useServices';

export function ExportButtons({ imagePath }: { imagePath: string }): ReactNode {
  const { gallery, mediaStore, shareSheet } = useServices();
  const saveImage = useMutation({
    mutationFn: async () => gallery.saveImage(await mediaStore.read(imagePath)),
    onSuccess: () => showToast({ type: 'success', title: 'Saved to your photos' }),
  });
  const shareImage = useMutation({
    mutationFn: async () => shareSheet.shareImage(await mediaStore.read(imagePath)),
  });
  return (
    <>
      <IconButton
        icon={DownloadIcon}
        label="Save to gallery"
        caption="Save"
        isDisabled={saveImage.isPending}
        onPress={saveImage.mutate}
      />
      <IconButton icon={ShareIcon} label="Share" caption="Share" onPress={shareImage.mutate} />
    </>
  );
}
