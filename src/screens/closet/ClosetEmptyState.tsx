import type { ReactNode } from 'react';
import { EmptyState, type EmptyStateProps } from '../../components/EmptyState';
import { useAppSelector } from '../../hooks/useStore';
import { selectClosetItems } from '../../store/selectors';

/** The empty state of a tab that is built from checks. It asks for a check until there is one. */
export function ClosetEmptyState(props: EmptyStateProps): ReactNode {
  const hasCheckedItem = useAppSelector(state =>
    selectClosetItems(state).some(item => item.verdict !== null),
  );
  return hasCheckedItem ? (
    <EmptyState {...props} />
  ) : (
    <EmptyState
      title="Check your pieces first"
      message="A check finds out what each piece is and how its colors suit you."
    />
  );
}
