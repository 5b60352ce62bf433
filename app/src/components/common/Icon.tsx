import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ComponentProps } from 'react';
import { tones, useColors, type ColorName, type Tone } from '../../theme';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** For an icon that sits on a tone's tint. */
  tone?: Tone;
}

/** Hidden from screen readers: the words beside it, or its control's label, carry the meaning. */
export function Icon({
  name,
  size = 24,
  color = 'secondaryText',
  tone,
}: Props) {
  const colors = useColors();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={tone ? tones[tone].ink : colors[color]}
    />
  );
}
