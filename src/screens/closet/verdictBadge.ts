import type { Verdict } from '../../../contract/analyze';
import type { BadgeProps } from '../../components/Badge';
import { CheckIcon, RefreshCwIcon } from '../../components/icons';
import { needsCheck } from '../../domain/closet/closetItem';
import type { ClosetItem } from '../../domain/entities';

const VERDICT_BADGES: Record<Verdict, BadgeProps> = {
  suits: { label: 'Suits you', tone: 'success', icon: CheckIcon },
  neutral: { label: 'Neutral', tone: 'text' },
  avoid: { label: 'Not your color', tone: 'warning' },
};

export function getVerdictBadge(
  item: ClosetItem,
  latestAnalysisId: string | undefined,
): BadgeProps | undefined {
  if (!item.verdict) return undefined;
  return needsCheck(item, latestAnalysisId)
    ? { label: 'Out of date', icon: RefreshCwIcon }
    : VERDICT_BADGES[item.verdict];
}
