import { partition } from 'es-toolkit';
import type { GarmentCategory } from '../../../contract/analyze';
import { canTryOn, getItemName } from '../../domain/closet/closetItem';
import { useAppSelector } from '../../hooks/useStore';
import { selectClosetItems } from '../../store/selectors';

export interface GarmentOption {
  path: string;
  thumbnailPath: string;
  title: string;
  params: { garmentId: string | null; category?: GarmentCategory };
}

/** Returns this app run's garment photo, then the closet item `firstItemId`, then the other items. */
export function useGarmentOptions(firstItemId: string | undefined): GarmentOption[] {
  const items = useAppSelector(selectClosetItems);
  const uploadPath = useAppSelector(state => state.session.uploads.garment?.path);
  const closetOptions = partition(items.filter(canTryOn), item => item.id === firstItemId)
    .flat()
    .map(item => ({
      path: item.imagePath,
      thumbnailPath: item.thumbnailPath,
      title: getItemName(item),
      params: {
        garmentId: item.id,
        ...(item.isCategoryCorrected && item.category && { category: item.category }),
      },
    }));
  if (!uploadPath) {
    return closetOptions;
  }
  return [
    {
      path: uploadPath,
      thumbnailPath: uploadPath,
      title: 'Piece from your photo',
      params: { garmentId: null },
    },
    ...closetOptions,
  ];
}
