import type { ReactNode } from 'react';
import { useAppSelector } from '../hooks/useStore';
import { selectIsOnline } from '../store/selectors';
import { Button } from './Button';
import { RefreshCwIcon } from './icons';

export function RetryButton({ onPress }: { onPress: () => void }): ReactNode {
  return (
    <Button
      label="Retry"
      icon={RefreshCwIcon}
      isDisabled={!useAppSelector(selectIsOnline)}
      onPress={onPress}
    />
  );
}
