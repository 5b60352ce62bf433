import { codeRequestSchema } from '@geofence/contract';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Banner } from '../../components/common/Banner';
import { FormField } from '../../components/forms/FormField';
import { useRuntime } from '../../hooks/useRuntime';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { AttemptButton } from './AttemptButton';
import { FormHeading } from './FormHeading';
import { SignedOutNotice } from './SignedOutNotice';
import { useAttempt } from './useAttempt';

interface Props {
  phone: string;
  refusal?: string;
  onCodeSent(phone: string): void;
}

export function PhoneForm({ refusal, onCodeSent, ...last }: Props) {
  const { t } = useTranslation();
  const { account, device } = useRuntime();
  const { attempt, ...outcome } = useAttempt();
  const form = useSchemaForm(codeRequestSchema, { phone: last.phone });
  const submit = form.handleSubmit(({ phone }) =>
    attempt(async () => {
      await account.requestCode(phone);
      onCodeSent(phone);
    }),
  );

  return (
    <>
      <FormHeading
        title={t('member.signIn.title')}
        hint={t('member.signIn.hint')}
      />
      {refusal ? (
        <Banner tone="error" message={refusal} />
      ) : (
        <SignedOutNotice />
      )}
      <FormField
        control={form.control}
        name="phone"
        label={t('member.signIn.phone')}
        hint={t('member.signIn.phoneHint')}
        keyboardType="phone-pad"
        autoComplete="tel"
        onSubmitEditing={() => submit()}
      />
      <AttemptButton
        {...outcome}
        label={t('member.signIn.sendCode')}
        onPress={submit}
      />
      {!device.regions && (
        <AppText variant="secondary" color="secondaryText" centred>
          {t('member.signIn.browserNote')}
        </AppText>
      )}
    </>
  );
}
