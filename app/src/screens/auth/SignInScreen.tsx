import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { HeroScreen } from '../../components/layout/HeroScreen';
import { CodeForm } from './CodeForm';
import { Emblem } from './Emblem';
import { PhoneForm } from './PhoneForm';

interface Step {
  phone: string;
  isCodeSent?: boolean;
  /** Why the number that was just tried cannot sign in. */
  refusal?: string;
}

export function SignInScreen() {
  const { t } = useTranslation();
  const [step, setStep] = useState<Step>({ phone: '' });
  const hero = (
    <>
      <Emblem />
      <AppText role="heading" variant="screen" color="onHero" centred>
        {t('common.appName')}
      </AppText>
      <AppText variant="secondary" color="onHeroSecondary" centred>
        {t('member.signIn.tagline')}
      </AppText>
    </>
  );
  return (
    <HeroScreen form hero={hero}>
      {step.isCodeSent ? (
        <CodeForm
          phone={step.phone}
          onBack={refusal => setStep({ phone: step.phone, refusal })}
        />
      ) : (
        <PhoneForm
          {...step}
          onCodeSent={phone => setStep({ phone, isCodeSent: true })}
        />
      )}
    </HeroScreen>
  );
}
