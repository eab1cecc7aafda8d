import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import type { TextInputProps } from 'react-native';
import { TextField } from '../../components/TextField';
import { MAX_LABEL_LENGTH } from '../../domain/closet/closetItem';
import type { ClosetItem } from '../../domain/entities';
import { PROBLEM_MESSAGES } from '../../domain/problemMessages';
import { useAppDispatch } from '../../hooks/useStore';
import { setItemLabel } from '../../store/closetThunks';

const { title, advice } = PROBLEM_MESSAGES.storage_failed;

interface LabelFieldProps extends Pick<TextInputProps, 'autoFocus'> {
  item: ClosetItem;
}

/** Saves every change, so that leaving the screen loses no text. */
export function LabelField({ item, autoFocus }: LabelFieldProps): ReactNode {
  const dispatch = useAppDispatch();
  const [label, setLabel] = useState(item.label ?? '');
  const saveLabel = useMutation({
    mutationFn: (text: string) => dispatch(setItemLabel(item.id, text)),
    // The field shows the failure, in place of the default toast.
    onError: undefined,
  });

  function changeLabel(text: string): void {
    setLabel(text);
    saveLabel.mutate(text);
  }

  return (
    <TextField
      label="Label (optional)"
      placeholder="Linen shirt"
      autoFocus={autoFocus}
      maxLength={MAX_LABEL_LENGTH}
      value={label}
      error={saveLabel.isError ? `${title}. ${advice}` : undefined}
      onChangeText={changeLabel}
      onSubmitEditing={() => saveLabel.mutate(label)}
    />
  );
}
