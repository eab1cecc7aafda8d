import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing, type ColorToken } from '../config/theme';
import type { Problem } from '../domain/problem';
import { PROBLEM_MESSAGES } from '../domain/problemMessages';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { CircleAlertIcon, type Icon } from './icons';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface NoticeProps {
  icon: Icon;
  iconColor?: ColorToken;
  title: string;
  message: string;
  /** Actions, shown under the text. */
  children?: ReactNode;
}

export function Notice({
  icon: NoticeIcon,
  iconColor = 'text',
  title,
  message,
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
      </Row>
      {children}
    </Stack>
  );
}

export function ProblemNotice({
  problem,
  children,
}: {
  problem: Problem;
  children?: ReactNode;
}): ReactNode {
  const { title, advice } = PROBLEM_MESSAGES[problem.code];
  useAnnouncement(`${title}. ${advice}`);
  return (
    <Notice icon={CircleAlertIcon} iconColor="warning" title={title} message={advice}>
      {children}
    </Notice>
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
  content: { alignItems: 'flex-start' },
});
