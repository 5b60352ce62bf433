import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ComponentProps } from 'react';
import { useColors, type ColorName } from '../../theme';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** One of a tone's colours, in place of `color`. */
  ink?: string;
}

/** Hidden from screen readers: the words beside it, or its control's label, carry the meaning. */
export function Icon({ name, size = 24, color = 'secondaryText', ink }: Props) {
  const colors = useColors();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={ink ?? colors[color]}
    />
  );
}
