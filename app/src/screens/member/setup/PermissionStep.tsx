import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Banner } from '../../../components/common/Banner';
import { Button } from '../../../components/common/Button';
import type { IconName } from '../../../components/common/Icon';
import { IconTile } from '../../../components/common/IconTile';
import { Screen } from '../../../components/layout/Screen';
import type { PermissionName } from '../../../device/types';
import { useRuntime } from '../../../hooks/useRuntime';
import { spacing } from '../../../theme';
import { StepProgress } from './StepProgress';

const ICONS: Record<PermissionName, IconName> = {
  precise: 'crosshairs-gps',
  background: 'map-clock-outline',
  notifications: 'bell-ring-outline',
};

interface Props {
  name: PermissionName;
  step: number;
  total: number;
  /** The OS will not ask again. */
  isBlocked: boolean;
  onPass(): void;
  onBack?(): void;
}

export function PermissionStep(props: Props) {
  const { name, step, total, isBlocked, onPass, onBack } = props;
  const { t } = useTranslation();
  const { device, requestPermission } = useRuntime();
  const [prompt, setPrompt] = useState<'open' | 'answered'>();
  // A grant replaces this step, so an answer that leaves it on screen was a refusal.
  const isRefused = isBlocked || prompt === 'answered';

  async function ask() {
    setPrompt('open');
    await Promise.allSettled([requestPermission(name)]);
    setPrompt('answered');
  }

  const footer = (
    <>
      {isRefused ? (
        <Button
          label={t('common.openSettings')}
          onPress={() => device.permissions.openSettings('app')}
        />
      ) : (
        <Button
          label={t(`member.setup.${name}.allow`)}
          busy={prompt === 'open'}
          onPress={ask}
        />
      )}
      <Button
        variant="outlined"
        label={t(isRefused ? 'member.setup.continue' : 'member.setup.skip')}
        disabled={prompt === 'open'}
        onPress={onPass}
      />
    </>
  );

  return (
    <Screen title={t('member.setup.title')} onBack={onBack} footer={footer}>
      <StepProgress step={step} total={total} />
      {isRefused && (
        <Banner
          tone="warning"
          title={t('member.setup.refused')}
          message={t(`member.setup.${name}.refused`)}
        />
      )}
      {/* Focusable, so that a keyboard can scroll a page that has no control in it. */}
      <View tabIndex={0} style={styles.reason}>
        {!isRefused && <IconTile name={ICONS[name]} size={80} />}
        <AppText role="heading" variant="screen" centred>
          {t(`member.setup.${name}.title`)}
        </AppText>
        <AppText color="secondaryText" centred style={styles.words}>
          {t(`member.setup.${name}.reason`)}
        </AppText>
      </View>
      <Banner
        tone="info"
        icon="shield-lock-outline"
        title={t('member.setup.whoSees')}
        message={t(`member.setup.${name}.whoSees`)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  reason: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  words: { maxWidth: 440 },
});
