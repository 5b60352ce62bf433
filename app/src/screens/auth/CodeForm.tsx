import { verifySchema } from '@geofence/contract';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { failureOf } from '../../api/failure';
import { Button } from '../../components/common/Button';
import { showToast } from '../../components/common/toast';
import { FormField } from '../../components/forms/FormField';
import { useRuntime } from '../../hooks/useRuntime';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { AttemptButton } from './AttemptButton';
import { FormHeading } from './FormHeading';
import { useAttempt } from './useAttempt';

interface Props {
  phone: string;
  /** Returns to the number, with the reason if it was refused. */
  onBack(refusal?: string): void;
}

export function CodeForm({ phone, onBack }: Props) {
  const { t } = useTranslation();
  const { account } = useRuntime();
  const { attempt, ...outcome } = useAttempt();
  const resending = useAttempt();
  const form = useSchemaForm(verifySchema, { phone, code: '' });

  function showRefusal(error: unknown) {
    switch (failureOf(error).code) {
      case 'code_refused':
        return form.setError(
          'code',
          { message: t('member.signIn.codeRefused') },
          { shouldFocus: true },
        );
      case 'not_registered':
        return onBack(t('member.signIn.notRegistered'));
      case 'account_disabled':
        return onBack(t('member.signIn.disabled'));
      default:
        throw error;
    }
  }

  const submit = form.handleSubmit(({ code }) =>
    attempt(() => account.signIn(phone, code).catch(showRefusal)),
  );
  const resend = () =>
    resending.attempt(async () => {
      await account.requestCode(phone);
      form.reset();
      showToast(t('member.signIn.resent'));
    });

  return (
    <>
      <FormHeading
        title={t('member.signIn.codeTitle')}
        hint={t('member.signIn.codeHint', { phone })}
      />
      <FormField
        autoFocus
        control={form.control}
        name="code"
        label={t('member.signIn.code')}
        keyboardType="number-pad"
        autoComplete={Platform.OS === 'android' ? 'sms-otp' : 'one-time-code'}
        onSubmitEditing={() => submit()}
      />
      <AttemptButton
        {...outcome}
        label={t('member.signIn.verify')}
        onPress={submit}
      />
      <View>
        <AttemptButton
          variant="plain"
          busy={resending.busy}
          failure={resending.failure}
          label={t('member.signIn.resend')}
          onPress={resend}
        />
        <Button
          variant="plain"
          label={t('member.signIn.changeNumber')}
          onPress={onBack}
        />
      </View>
    </>
  );
}
