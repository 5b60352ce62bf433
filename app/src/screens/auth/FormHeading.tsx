import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';

export function FormHeading({ title, hint }: { title: string; hint: string }) {
  return (
    <View>
      <AppText role="heading" variant="screen">
        {title}
      </AppText>
      <AppText color="secondaryText">{hint}</AppText>
    </View>
  );
}
