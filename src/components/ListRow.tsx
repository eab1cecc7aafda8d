import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, sizes, spacing, type ColorToken } from '../config/theme';
import { useServices } from '../hooks/useServices';
import { CheckMark } from './CheckMark';
import { ChevronRightIcon, type Icon } from './icons';
import { Row, Stack } from './Stack';
import { Switch, type SwitchProps } from './Switch';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowContent {
  title: string;
  subtitle?: string;
  icon?: Icon;
  color?: ColorToken;
}

interface ListRowProps extends RowContent {
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon: RowIcon,
  color = 'text',
  leading,
  trailing,
}: ListRowProps): ReactNode {
  return (
    <Row style={styles.row}>
      {RowIcon ? <RowIcon size={20} color={colors[color]} /> : leading}
      <Stack gap="xxs" isFlexible style={styles.texts}>
        <Text variant="label" color={color}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
      </Stack>
      {trailing}
    </Row>
  );
}

export function LinkRow({
  onPress,
  isDisabled,
  ...content
}: RowContent & { onPress: () => void; isDisabled?: boolean }): ReactNode {
  return (
    <Touchable
      label={content.title}
      accessibilityHint={content.subtitle}
      onPress={onPress}
      disabled={isDisabled}
    >
      <ListRow {...content} trailing={<ChevronRightIcon size={18} color={colors.textMuted} />} />
    </Touchable>
  );
}

export function SwitchRow({
  isOn,
  onChange,
  ...content
}: RowContent & Omit<SwitchProps, 'label'>): ReactNode {
  return (
    <ListRow
      {...content}
      trailing={<Switch label={content.title} isOn={isOn} onChange={onChange} />}
    />
  );
}

export function CheckboxRow({
  isChecked,
  onToggle,
  ...content
}: RowContent & { isChecked: boolean; onToggle: () => void }): ReactNode {
  const { haptics } = useServices();

  function toggleCheckbox(): void {
    haptics.playTap();
    onToggle();
  }

  return (
    <Touchable
      role="checkbox"
      label={content.title}
      accessibilityHint={content.subtitle}
      aria-checked={isChecked}
      onPress={toggleCheckbox}
    >
      <ListRow
        {...content}
        color={isChecked ? 'textMuted' : 'text'}
        leading={<CheckMark isChecked={isChecked} />}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.button },
  texts: { paddingVertical: spacing.sm },
});
