import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListChecksIcon } from '../../components/icons';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { formatCount } from '../../domain/formatting';
import { useEnsureAccess } from '../../hooks/useEnsureAccess';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { checkAllItems } from '../../store/closetThunks';
import {
  selectIsOnline,
  selectLatestAnalysisId,
  selectUncheckedItems,
} from '../../store/selectors';
import { ScanFirstNotice } from './ScanFirstNotice';

/** The progress of an import or a check, or else the way to check what is unchecked. */
export function ClosetStatus(): ReactNode {
  const dispatch = useAppDispatch();
  const ensureAccess = useEnsureAccess();
  const isOnline = useAppSelector(selectIsOnline);
  const hasAnalysis = useAppSelector(selectLatestAnalysisId) !== undefined;
  const uncheckedCount = useAppSelector(state => selectUncheckedItems(state).length);
  const closetProgress = useAppSelector(state => state.session.closetProgress);
  const checkAll = useMutation({
    async mutationFn() {
      const refusedCount = (await ensureAccess('wardrobeCheck'))
        ? await dispatch(checkAllItems())
        : 0;
      if (refusedCount > 0) {
        showToast({
          type: 'info',
          title: `${formatCount(refusedCount, 'piece')} couldn’t be checked`,
          message: 'Open a piece to see why.',
        });
      }
    },
  });

  const progress = closetProgress.import ?? closetProgress.check;
  if (progress) {
    return (
      <Card gap="xs">
        <Text variant="label">
          {closetProgress.import ? 'Adding' : 'Checking'} {progress.doneCount + 1} of{' '}
          {progress.totalCount}
        </Text>
        <ProgressBar fraction={progress.doneCount / progress.totalCount} />
      </Card>
    );
  }
  if (uncheckedCount === 0) return null;
  if (!hasAnalysis) return <ScanFirstNotice />;
  return (
    <Button
      label="Check all"
      detail={formatCount(uncheckedCount, 'piece')}
      icon={ListChecksIcon}
      variant="secondary"
      isDisabled={!isOnline}
      isBusy={checkAll.isPending}
      onPress={checkAll.mutate}
    />
  );
}
