import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { spacing, themedStyles } from '../../theme';
import { t } from '../i18n';
import type { PromptAnswer } from '../phone/phoneState';
import type { Prompt } from '../tab/tabPhone';

const ANSWERS: PromptAnswer[] = ['allow', 'approximate', 'deny'];

/** Stands in for the OS's permission dialog. */
export function PermissionPrompt({
  name,
  answer,
  onClose,
}: Prompt & { onClose(): void }) {
  const styles = useStyles();
  const question = t(`prompt.${name}`);
  return (
    <View role="alertdialog" aria-label={question} style={styles.scrim}>
      <Card style={styles.dialog}>
        <AppText variant="card" centred style={styles.question}>
          {question}
        </AppText>
        {ANSWERS.filter(
          choice => choice !== 'approximate' || name === 'precise',
        ).map(choice => (
          <Button
            key={choice}
            variant={choice === 'allow' ? 'filled' : 'plain'}
            label={t(`prompt.${choice}`)}
            onPress={() => {
              onClose();
              answer(choice);
            }}
          />
        ))}
      </Card>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  scrim: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
  dialog: { width: 280 },
  question: { marginBottom: spacing.md },
}));
