import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../../theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import type { IconName } from '../common/Icon';
import { IconTile } from '../common/IconTile';

export interface StateMessageProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  message: string;
  tone?: Tone;
  action?: { label: string; onPress(): void };
}

/** Stands in for content that is empty or could not be loaded. */
export function StateMessage(props: StateMessageProps) {
  return (
    <View style={styles.state}>
      <IconTile name={props.icon} tone={props.tone} size={64} />
      <AppText role="heading" variant="section" centred>
        {props.title}
      </AppText>
      <AppText color="secondaryText" centred style={styles.message}>
        {props.message}
      </AppText>
      {props.action && <Button variant="outlined" {...props.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  message: { maxWidth: 360, marginBottom: spacing.sm },
});
