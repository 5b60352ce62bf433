import { StyleSheet, View } from 'react-native';
import { sizes, tones, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';

interface Props {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ name, tone = 'info', size = sizes.touch }: Props) {
  const shape = { width: size, height: size, borderRadius: size * 0.28 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: tones[tone].tint }]}>
      <Icon name={name} ink={tones[tone].ink} size={Math.round(size * 0.55)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
