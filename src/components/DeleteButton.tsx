import { useState, type ReactNode } from 'react';
import { useAppDispatch } from '../hooks/useStore';
import type { CollectionName } from '../store/persistence/collections';
import { removeRecord } from '../store/persistence/recordThunks';
import { DeleteDialog } from './Dialog';
import { IconButton } from './IconButton';
import { TrashIcon } from './icons';
import { showErrorToast } from './Toast';

interface DeleteButtonProps {
  collection: CollectionName;
  id: string;
  /** What the user calls this kind of record. */
  noun: string;
  /** Tells this button apart from others in a list. */
  name?: string;
  isCompact?: boolean;
  onConfirm?: () => void;
}

/** Deletes one record and its files after a confirmation. */
export function DeleteButton({
  collection,
  id,
  noun,
  name = noun,
  isCompact,
  onConfirm,
}: DeleteButtonProps): ReactNode {
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteRecord(): void {
    onConfirm?.();
    dispatch(removeRecord(collection, id)).catch(showErrorToast);
  }

  return (
    <>
      <IconButton
        icon={TrashIcon}
        label={`Delete ${name}`}
        isCompact={isCompact}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <DeleteDialog
          title={`Delete this ${noun}?`}
          message="Becoming keeps it only on this phone, so it can’t be recovered."
          onConfirm={deleteRecord}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
