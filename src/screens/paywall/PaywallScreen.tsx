import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { WEEKLY_LIMITS } from '../../../contract/allowance';
import type { PlanId } from '../../../contract/entitlement';
import { Button } from '../../components/Button';
import { ScanFaceIcon, ScissorsIcon, ShirtIcon, WandSparklesIcon } from '../../components/icons';
import { HairIllustration } from '../../components/illustrations/illustrations';
import { LegalLinks } from '../../components/LegalLinks';
import { ProblemNotice } from '../../components/Notice';
import { RetryButton } from '../../components/RetryButton';
import { ScrollScreen } from '../../components/Screen';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { colors } from '../../config/theme';
import { getProblem } from '../../domain/problem';
import { useAllowanceQuery } from '../../hooks/useAllowanceQuery';
import { useOffersQuery, usePurchaseMutation, useRestoreMutation } from '../../hooks/useBilling';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { selectIsOnline } from '../../store/selectors';
import { formatOfferPrice, PlanCards } from './PlanCards';

const BENEFITS = [
  { BenefitIcon: ScissorsIcon, text: `${WEEKLY_LIMITS.hair} haircuts or colors a week` },
  {
    BenefitIcon: WandSparklesIcon,
    text: `${WEEKLY_LIMITS.bestLook} best looks and ${WEEKLY_LIMITS.profile} profile photos a week`,
  },
  { BenefitIcon: ScanFaceIcon, text: 'Unlimited scans and wardrobe checks' },
  { BenefitIcon: ShirtIcon, text: 'Clothing try-ons on your own photo' },
];
/** On a shorter window the illustration would push the plans out of view. */
const MIN_ILLUSTRATED_HEIGHT = 800;

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>): ReactNode {
  const { height } = useWindowDimensions();
  const isFocused = useIsFocused();
  const isOnline = useAppSelector(selectIsOnline);
  const isSubscriber = useAllowanceQuery().data?.isSubscriber;
  const [planId, setPlanId] = useState<PlanId>('monthly');
  const [storeError, setStoreError] = useState<Error | null>(null);
  const offers = useOffersQuery();
  const purchase = usePurchaseMutation(setStoreError);
  const restore = useRestoreMutation(setStoreError);

  useEffect(() => {
    if (isSubscriber && isFocused) navigation.goBack();
  }, [isSubscriber, isFocused, navigation]);

  const offer = offers.data?.find(candidate => candidate.planId === planId) ?? offers.data?.[0];
  const isBusy = purchase.isPending || restore.isPending;
  const error = isBusy ? null : (storeError ?? offers.error);

  function subscribe(): void {
    setStoreError(null);
    if (offer) purchase.mutate(offer.planId);
  }

  return (
    <ScrollScreen
      isModal
      needsConnection
      actions={
        <Button
          label="Restore purchases"
          variant="plain"
          isDisabled={!isOnline || isBusy}
          isBusy={restore.isPending}
          onPress={restore.mutate}
        />
      }
      footer={
        <>
          {error && <ProblemNotice problem={getProblem(error)} />}
          {offers.isError ? (
            <RetryButton onPress={offers.refetch} />
          ) : (
            <Button
              label={offer ? `Subscribe for ${formatOfferPrice(offer)}` : 'Loading plans…'}
              isDisabled={!isOnline || isBusy}
              isBusy={!offer || purchase.isPending}
              onPress={subscribe}
            />
          )}
        </>
      }
    >
      {height >= MIN_ILLUSTRATED_HEIGHT && (
        <View style={styles.illustration}>
          <HairIllustration />
        </View>
      )}
      <Stack>
        <Text variant="hero" role="heading">
          See it all on you
        </Text>
        {BENEFITS.map(({ BenefitIcon, text }) => (
          <Row key={text}>
            <BenefitIcon size={20} color={colors.accent} />
            <Text color="textSecondary" style={styles.benefit}>
              {text}
            </Text>
          </Row>
        ))}
      </Stack>
      <Stack>
        {offers.data && (
          <PlanCards offers={offers.data} selectedOffer={offer} onSelect={setPlanId} />
        )}
        <Text variant="caption" color="textMuted" isCentered>
          Renews automatically at this price until you cancel. Cancel in your store account at least
          24 hours before the next renewal.
        </Text>
        <LegalLinks />
      </Stack>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  illustration: { flexGrow: 1, minHeight: 120, maxHeight: 240 },
  benefit: { flex: 1 },
});
