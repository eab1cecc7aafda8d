import { useState, type ReactNode } from 'react';
import appConfig from '../../../app.json';
import { ListCard } from '../../components/Card';
import { DeleteDialog } from '../../components/Dialog';
import {
  FileTextIcon,
  InfoIcon,
  ScaleIcon,
  ShieldCheckIcon,
  TrashIcon,
} from '../../components/icons';
import { LinkRow } from '../../components/ListRow';
import { ReminderSettings } from '../../components/ReminderSettings';
import { ScrollScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { DOCUMENTS } from '../../config/documents';
import { useAllowanceQuery } from '../../hooks/useAllowanceQuery';
import { useAppDispatch } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { deleteAllData } from '../../store/settingsThunks';
import { SubscriptionSettings } from './SubscriptionSettings';

const DOCUMENT_LINKS = [
  { documentId: 'disclaimer', icon: InfoIcon },
  { documentId: 'privacy', icon: ShieldCheckIcon },
  { documentId: 'terms', icon: FileTextIcon },
] as const;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const dispatch = useAppDispatch();
  const isSubscriber = useAllowanceQuery().data?.isSubscriber;
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteEverything(): void {
    dispatch(deleteAllData()).then(
      () => navigation.reset({ index: 0, routes: [{ name: 'Onboarding' }] }),
      () =>
        showToast({
          type: 'error',
          title: 'We couldn’t delete everything',
          message: 'Please try again.',
        }),
    );
  }

  return (
    <ScrollScreen title="Settings" needsConnection>
      <SubscriptionSettings />
      <ReminderSettings />
      <ListCard>
        {DOCUMENT_LINKS.map(({ documentId, icon }) => (
          <LinkRow
            key={documentId}
            icon={icon}
            title={DOCUMENTS[documentId].title}
            onPress={() => navigation.navigate('Document', { documentId })}
          />
        ))}
        <LinkRow
          icon={ScaleIcon}
          title="Licenses"
          onPress={() => navigation.navigate('Licenses')}
        />
      </ListCard>
      <ListCard>
        <LinkRow
          icon={TrashIcon}
          color="danger"
          title="Delete all local data"
          onPress={() => setIsConfirming(true)}
        />
      </ListCard>
      <Text variant="caption" color="textMuted" isCentered>
        Becoming {appConfig.expo.version}
      </Text>
      {isConfirming && (
        <DeleteDialog
          title="Delete all local data?"
          message={`Your scans, looks, closet, routine and reminders are removed from this phone for good. ${isSubscriber ? 'Your subscription continues.' : 'A free scan that you’ve used does not come back.'}`}
          confirmLabel="Delete everything"
          onConfirm={deleteEverything}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </ScrollScreen>
  );
}
