import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { ShieldCheckIcon, SmartphoneIcon, SparklesIcon } from '../../components/icons';
import { LegalLinks } from '../../components/LegalLinks';
import { CheckboxRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Footer, ScrollContent } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { DISCLAIMER_TEXT, PHOTO_HANDLING_TEXT } from '../../config/documents';
import { spacing } from '../../config/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch } from '../../hooks/useStore';
import { updateSettings } from '../../store/settingsThunks';

export function ConsentScreen(): ReactNode {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const [isAccepted, setIsAccepted] = useState(false);
  const acceptDisclaimer = useMutation({
    mutationFn: () => dispatch(updateSettings({ disclaimerAccepted: true })),
    onSuccess: () => navigation.reset({ index: 1, routes: [{ name: 'Tabs' }, { name: 'Scan' }] }),
  });

  return (
    <SafeAreaView edges={['top']} style={styles.screen}>
      <ScrollContent hasFooter>
        <Stack style={styles.content}>
          <Text variant="hero" role="heading">
            Before you start
          </Text>
          <Notice
            icon={SparklesIcon}
            iconColor="accent"
            title="Suggestions, not advice"
            message={DISCLAIMER_TEXT}
          />
          <Notice
            icon={ShieldCheckIcon}
            iconColor="accent"
            title="Your photos stay yours"
            message={PHOTO_HANDLING_TEXT}
          />
          <Notice
            icon={SmartphoneIcon}
            iconColor="accent"
            title="No sign-up"
            message="Your history and closet stay only on this phone."
          />
          <LegalLinks />
        </Stack>
      </ScrollContent>
      <Footer>
        <CheckboxRow
          title="I understand that results are AI suggestions"
          isChecked={isAccepted}
          onToggle={() => setIsAccepted(!isAccepted)}
        />
        <Button
          label="Accept and start"
          isDisabled={!isAccepted}
          isBusy={acceptDisclaimer.isPending}
          onPress={acceptDisclaimer.mutate}
        />
      </Footer>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', paddingTop: spacing.xs },
});
