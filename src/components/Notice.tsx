import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, type ColorToken } from '../config/theme';
import type { Problem } from '../domain/problem';
import { PROBLEM_MESSAGES } from '../domain/problemMessages';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { IconButton } from './IconButton';
import { CircleAlertIcon, XIcon, type Icon } from './icons';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface NoticeProps {
  icon: Icon;
  iconColor?: ColorToken;
  title: string;
  message: string;
  /** Adds a close button. */
  onDismiss?: () => void;
  /** Actions, shown under the text. */
  children?: ReactNode;
}

export function Notice({
  icon: NoticeIcon,
  iconColor = 'text',
  title,
  message,
  onDismiss,
  children,
}: NoticeProps): ReactNode {
  return (
    <Stack style={styles.notice}>
      <Row style={styles.content}>
        <NoticeIcon size={20} color={colors[iconColor]} />
        <Stack gap="xxs" isFlexible>
          <Text variant="label">{title}</Text>
          <Text color="textSecondary">{message}</Text>
        </Stack>
        {onDismiss && (
          <View style={styles.dismissButton}>
            <IconButton icon={XIcon} label="Dismiss" isCompact onPress={onDismiss} />
          </View>
        )}
      </Row>
      {children}
    </Stack>
  );
}

interface ProblemNoticeProps extends Pick<NoticeProps, 'onDismiss'> {
  problem: Problem;
}

export function ProblemNotice({ problem, onDismiss }: ProblemNoticeProps): ReactNode {
  const { title, advice } = PROBLEM_MESSAGES[problem.code];
  useAnnouncement(`${title}. ${advice}`);
  return (
    <Notice
      icon={CircleAlertIcon}
      iconColor="warning"
      title={title}
      message={advice}
      onDismiss={onDismiss}
    />
  );
}

const styles = StyleSheet.create({
  notice: {
    padding: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.panel,
  },
  dismissButton: { margin: -spacing.sm },
  content: { alignItems: 'flex-start' },
});
