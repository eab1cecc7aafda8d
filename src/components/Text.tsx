import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { colors, typography, type ColorToken } from '../config/theme';

type TextVariant = keyof typeof typography;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  isCentered?: boolean;
}

/** Large type needs less scaling to stay legible, and the tab bar has a fixed height. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1,
  button: 1.5,
  badge: 1.5,
  hero: 1.3,
  title: 1.4,
  section: 1.7,
  tab: 1.2,
};

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...props
}: TextProps): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        typography[variant],
        { color: colors[color], flexShrink: 1, textAlign: isCentered ? 'center' : undefined },
        style,
      ]}
      {...props}
    />
  );
}
