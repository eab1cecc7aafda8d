import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import type { AllowanceStatus } from '../../../contract/allowance';
import { ListCard } from '../../components/Card';
import { CrownIcon, ExternalLinkIcon, RefreshCwIcon, SparklesIcon } from '../../components/icons';
import { LinkRow, ListRow } from '../../components/ListRow';
import { showErrorToast } from '../../components/Toast';
import { formatResetTime } from '../../domain/access';
import { useAllowanceQuery } from '../../hooks/useAllowanceQuery';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRestoreMutation } from '../../hooks/useBilling';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsOnline } from '../../store/selectors';

function describeStatus(allowance: AllowanceStatus | undefined): {
  title: string;
  subtitle: string;
} {
  if (!allowance) {
    return { title: 'Your plan', subtitle: 'It shows here once we’re connected.' };
  }
  if (!allowance.isSubscriber) {
    return {
      title: 'Free plan',
      subtitle:
        allowance.freeAnalysesRemaining > 0
          ? 'Your free scan is waiting.'
          : 'You’ve used your free scan.',
    };
  }
  const { hair, bestLook, profile } = allowance.remainingCounts;
  return {
    title: 'Subscribed',
    subtitle: `Photos left: ${hair} hair, ${bestLook} best look, ${profile} profile. Refills ${formatResetTime(allowance)}.`,
  };
}

export function SubscriptionSettings(): ReactNode {
  const navigation = useAppNavigation();
  const { billing } = useServices();
  const { data: allowance } = useAllowanceQuery();
  const isOnline = useAppSelector(selectIsOnline);
  const restore = useRestoreMutation(showErrorToast);
  return (
    <ListCard>
      <ListRow icon={CrownIcon} {...describeStatus(allowance)} />
      {allowance?.isSubscriber === false ? (
        <LinkRow
          icon={SparklesIcon}
          title="See plans"
          onPress={() => navigation.navigate('Paywall')}
        />
      ) : (
        <LinkRow
          icon={ExternalLinkIcon}
          title="Manage subscription"
          onPress={() => Linking.openURL(billing.managementUrl).catch(showErrorToast)}
        />
      )}
      <LinkRow
        icon={RefreshCwIcon}
        title="Restore purchases"
        isDisabled={!isOnline || restore.isPending}
        onPress={restore.mutate}
      />
    </ListCard>
  );
}
