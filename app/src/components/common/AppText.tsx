import { StyleSheet, Text, type TextProps } from 'react-native';
import {
  typography,
  useColors,
  type ColorName,
  type TextVariant,
} from '../../theme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  centred?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  centred,
  style,
  ...text
}: Props) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...text}
      style={[
        styles.shrinking,
        styles[variant],
        centred && styles.centred,
        { color: colors[color] },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  shrinking: { flexShrink: 1, minWidth: 0 },
  centred: { textAlign: 'center' },
});
