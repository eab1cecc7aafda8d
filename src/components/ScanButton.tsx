import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useEnsureAccess } from '../hooks/useEnsureAccess';
import { useAppSelector } from '../hooks/useStore';
import { selectIsOnline, selectJob } from '../store/selectors';
import { Button, type ButtonProps } from './Button';
import { ScanFaceIcon } from './icons';

export function ScanButton({
  label = 'Scan my face',
  variant,
}: Partial<Pick<ButtonProps, 'label' | 'variant'>>): ReactNode {
  const navigation = useAppNavigation();
  const ensureAccess = useEnsureAccess();
  const isOnline = useAppSelector(selectIsOnline);
  // An unfinished scan may have used the free analysis; its retry needs no subscription.
  const hasUnfinishedScan = useAppSelector(state => selectJob(state, 'analysis') !== undefined);
  const openScan = useMutation({
    async mutationFn() {
      if (hasUnfinishedScan || (await ensureAccess('analysis'))) {
        navigation.navigate('Scan');
      }
    },
  });
  return (
    <Button
      label={label}
      variant={variant}
      icon={ScanFaceIcon}
      isDisabled={!isOnline}
      isBusy={openScan.isPending}
      onPress={openScan.mutate}
    />
  );
}
