import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PlanId } from '../../../contract/entitlement';
import { Badge } from '../../components/Badge';
import { CheckMark } from '../../components/CheckMark';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors, radii, spacing } from '../../config/theme';
import type { Offer } from '../../services/billing/Billing';

const PLANS: Record<PlanId, { name: string; period: string; periodsPerYear: number }> = {
  weekly: { name: 'Weekly', period: 'week', periodsPerYear: 52 },
  monthly: { name: 'Monthly', period: 'month', periodsPerYear: 12 },
};

export function formatOfferPrice({ planId, displayPrice }: Offer): string {
  return `${displayPrice} a ${PLANS[planId].period}`;
}

function getYearlyPrice({ planId, price }: Offer): number {
  return price * PLANS[planId].periodsPerYear;
}

interface PlanCardsProps {
  offers: Offer[];
  selectedOffer: Offer | undefined;
  onSelect: (planId: PlanId) => void;
}

export function PlanCards({ offers, selectedOffer, onSelect }: PlanCardsProps): ReactNode {
  const highestYearlyPrice = Math.max(...offers.map(getYearlyPrice));
  return (
    <Stack role="radiogroup" gap="xs">
      {offers.map(offer => {
        const { name } = PLANS[offer.planId];
        const isSelected = offer === selectedOffer;
        const savedPercent = Math.floor(100 * (1 - getYearlyPrice(offer) / highestYearlyPrice));
        return (
          <Touchable
            key={offer.planId}
            role="radio"
            label={`${name}, ${formatOfferPrice(offer)}`}
            aria-checked={isSelected}
            onPress={() => onSelect(offer.planId)}
            style={[styles.plan, isSelected && styles.selectedPlan]}
          >
            <Row>
              <CheckMark isChecked={isSelected} />
              <View style={styles.texts}>
                <Text variant="button">{name}</Text>
                <Text color="textSecondary">{formatOfferPrice(offer)}</Text>
              </View>
              {savedPercent > 0 && <Badge label={`Save ${savedPercent}%`} tone="accent" />}
            </Row>
          </Touchable>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({
  plan: {
    padding: spacing.sm,
    borderRadius: radii.toast,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedPlan: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
  texts: { flex: 1 },
});
