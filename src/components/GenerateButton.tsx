import type { ReactNode } from 'react';
import type { GenerationKind } from '../../contract/generate';
import { formatResetTime } from '../domain/access';
import { useAllowanceQuery, useRemainingCount } from '../hooks/useAllowanceQuery';
import { useAppSelector } from '../hooks/useStore';
import { selectIsOnline, selectJob } from '../store/selectors';
import { Button, type ButtonProps } from './Button';
import { SparklesIcon } from './icons';
import { Stack } from './Stack';
import { Text } from './Text';

export interface GenerateButtonProps extends Pick<
  ButtonProps,
  'onPress' | 'isDisabled' | 'isBusy'
> {
  kind: GenerationKind;
  /** Shown above the button, unless the allowance is exhausted. */
  caption?: string;
}

/** The main button of a generation, with the allowance left or the time at which it refills. */
export function GenerateButton({
  kind,
  caption,
  onPress,
  isDisabled,
  isBusy,
}: GenerateButtonProps): ReactNode {
  const isOnline = useAppSelector(selectIsOnline);
  const isPending = useAppSelector(state => selectJob(state, kind)?.status === 'pending');
  const { data: allowance } = useAllowanceQuery();
  const remainingCount = useRemainingCount(kind);
  const visibleCaption =
    allowance && remainingCount === 0
      ? `Your allowance refills ${formatResetTime(allowance)}.`
      : caption;
  return (
    <Stack gap="xs">
      {visibleCaption !== undefined && (
        <Text variant="badge" color="textSecondary" isCentered>
          {visibleCaption}
        </Text>
      )}
      <Button
        label={isPending ? 'Creating your look…' : 'Generate'}
        icon={SparklesIcon}
        detail={remainingCount === null || isPending ? undefined : `${remainingCount} left`}
        isDisabled={isDisabled || !isOnline || remainingCount === 0}
        isBusy={isBusy || isPending}
        onPress={onPress}
      />
    </Stack>
  );
}
