import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { PlusIcon } from '../../components/icons';
import { ClosetIllustration } from '../../components/illustrations/illustrations';
import { PillTabs } from '../../components/PillTabs';
import { Screen, ScrollContent } from '../../components/Screen';
import { Text } from '../../components/Text';
import { showErrorToast } from '../../components/Toast';
import { spacing } from '../../config/theme';
import { formatCount } from '../../domain/formatting';
import { ProblemError } from '../../domain/problem';
import { useAppSelector } from '../../hooks/useStore';
import type { TabScreenProps } from '../../navigation/routes';
import { selectClosetCapacity, selectClosetItems } from '../../store/selectors';
import { ClosetEmptyState } from './ClosetEmptyState';
import { ClosetGrid } from './ClosetGrid';
import { ClosetStatus } from './ClosetStatus';
import { ComboList } from './ComboList';
import { SuggestionList } from './SuggestionList';

const TAB_LABELS = { all: 'All', suits: 'Suits me', combos: 'New combos', suggestions: 'Add next' };

export function ClosetScreen({ navigation }: TabScreenProps<'Closet'>): ReactNode {
  const items = useAppSelector(selectClosetItems);
  const [tab, setTab] = useState<keyof typeof TAB_LABELS>('all');
  const remainingCapacity = useAppSelector(selectClosetCapacity);
  const isEmpty = items.length === 0;

  function openCapture(): void {
    if (remainingCapacity > 0) navigation.navigate('Capture', { subject: 'garment' });
    else showErrorToast(new ProblemError('closet_full'));
  }

  function renderContent(): ReactNode {
    const addButton = <Button label="Add" icon={PlusIcon} onPress={openCapture} />;
    if (!isEmpty && tab === 'combos') return <ComboList addButton={addButton} />;
    if (!isEmpty && tab === 'suggestions') return <SuggestionList addButton={addButton} />;

    const visibleItems = tab === 'suits' ? items.filter(item => item.verdict === 'suits') : items;
    if (visibleItems.length > 0) {
      return <ClosetGrid key={tab} items={visibleItems} header={<ClosetStatus />} />;
    }
    return (
      <ScrollContent>
        <ClosetStatus />
        {isEmpty ? (
          <EmptyState
            illustration={<ClosetIllustration />}
            title="Your closet is empty"
            message="Add clothes you own to see what suits you and what goes together."
          >
            {addButton}
          </EmptyState>
        ) : (
          <ClosetEmptyState
            title="No matches yet"
            message="Checked pieces in your best colors appear here."
          >
            {addButton}
          </ClosetEmptyState>
        )}
      </ScrollContent>
    );
  }

  return (
    <Screen
      title="Closet"
      needsConnection
      actions={
        !isEmpty && (
          <>
            <Text variant="badge" color="textMuted">
              {formatCount(items.length, 'piece')}
            </Text>
            <IconButton icon={PlusIcon} label="Add to closet" onPress={openCapture} />
          </>
        )
      }
    >
      {!isEmpty && (
        <View style={styles.tabs}>
          <PillTabs labels={TAB_LABELS} value={tab} onChange={setTab} />
        </View>
      )}
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xxs },
});
