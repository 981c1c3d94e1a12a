import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useColors } from '../../hooks/useColors';
import type { ColorName } from '../../theme/colors';
import { typography, type TextVariant } from '../../theme/typography';

/** Text that is already large grows less with the system setting, as the system's own does. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { display: 1.3, headline: 1.5 };

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color = 'onSurface', align, style, ...props }: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
