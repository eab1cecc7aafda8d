import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { TextField } from '../../components/TextField';
import { MAX_LABEL_LENGTH } from '../../domain/closet/closetItem';
import { PROBLEM_MESSAGES } from '../../domain/problemMessages';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { setItemLabel } from '../../store/closetThunks';

/** Every way of closing saves the text, unless saving has just failed. */
export function LabelDialog({
  itemId,
  title,
  onClose,
}: {
  itemId: string;
  title: string;
  onClose: () => void;
}): ReactNode {
  const dispatch = useAppDispatch();
  const storedLabel = useAppSelector(state => state.records.closetItems[itemId]?.label);
  const [label, setLabel] = useState(storedLabel ?? '');
  const saveLabel = useMutation({
    mutationFn: () => dispatch(setItemLabel(itemId, label)),
    onSuccess: onClose,
    onError: undefined,
  });
  const submitLabel = (): void => saveLabel.mutate();
  return (
    <Dialog title={title} onClose={saveLabel.isError ? onClose : submitLabel}>
      <TextField
        label="Label (optional)"
        placeholder="Linen shirt"
        maxLength={MAX_LABEL_LENGTH}
        value={label}
        error={saveLabel.isError ? PROBLEM_MESSAGES.storage_failed.advice : undefined}
        onChangeText={setLabel}
        onSubmitEditing={submitLabel}
      />
      <Button label="Done" isBusy={saveLabel.isPending} onPress={submitLabel} />
    </Dialog>
  );
}
