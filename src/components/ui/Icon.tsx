import Ionicons from '@expo/vector-icons/Ionicons';

import { useColors } from '../../hooks/useColors';
import type { ColorName } from '../../theme/colors';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the text or control beside it carries the accessible name. */
export function Icon({ name, size = 20, color = 'onSurface' }: IconProps) {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
