import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { PaletteIcon } from '../../components/icons';
import { ProblemNotice } from '../../components/Notice';
import { Row, Stack } from '../../components/Stack';
import { NamedSwatches } from '../../components/Swatch';
import { Text } from '../../components/Text';
import { needsCheck } from '../../domain/closet/closetItem';
import type { ClosetItem } from '../../domain/entities';
import { getJobKey, type WardrobeCheckInput } from '../../domain/job';
import { useAllowanceQuery } from '../../hooks/useAllowanceQuery';
import { useEnsureAccess } from '../../hooks/useEnsureAccess';
import { useJob } from '../../hooks/useJob';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsOnline, selectLatestAnalysisId } from '../../store/selectors';
import { ScanFirstNotice } from './ScanFirstNotice';
import { getVerdictBadge } from './verdictBadge';

/** Shows an item's verdict, and for a subscriber refreshes a missing or stale one at once. */
export function WardrobeCheckPanel({ item }: { item: ClosetItem }): ReactNode {
  const input: WardrobeCheckInput = { kind: 'wardrobeCheck', itemId: item.id };
  const job = useJob(getJobKey(input));
  const ensureAccess = useEnsureAccess();
  const isOnline = useAppSelector(selectIsOnline);
  const analysisId = useAppSelector(selectLatestAnalysisId);
  const isSubscriber = useAllowanceQuery().data?.isSubscriber;

  const isCheckDue = analysisId !== undefined && needsCheck(item, analysisId);
  const shouldCheckNow = isCheckDue && isOnline && isSubscriber && !job.isPending && !job.problem;
  const startCheck = useEffectEvent(() => job.start(input));
  useEffect(() => {
    if (shouldCheckNow) startCheck();
  }, [shouldCheckNow]);

  const requestCheck = useMutation({
    async mutationFn() {
      // Without a problem, the effect above starts the check as soon as there is a subscription.
      if (await ensureAccess('wardrobeCheck')) job.clearProblem();
    },
  });

  const badge = getVerdictBadge(item, analysisId);
  return (
    <Stack>
      {badge && (
        <Card>
          <Row>
            <Badge {...badge} />
          </Row>
          <Text variant="lead">{item.tweak}</Text>
          <NamedSwatches swatches={item.dominantColors} />
        </Card>
      )}
      {job.problem && <ProblemNotice problem={job.problem} />}
      {analysisId === undefined && <ScanFirstNotice />}
      {isCheckDue && (
        <Button
          label={job.isPending ? 'Checking the colors…' : 'Check this piece'}
          icon={PaletteIcon}
          isDisabled={!isOnline}
          isBusy={job.isPending || requestCheck.isPending}
          onPress={requestCheck.mutate}
        />
      )}
    </Stack>
  );
}
