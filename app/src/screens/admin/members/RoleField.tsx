import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Chip } from '../../../components/common/Chip';
import { Row } from '../../../components/layout/Row';
import { spacing } from '../../../theme';
import type { MemberFieldProps } from './memberForm';

const ROLES = ['member', 'admin'] as const;

export function RoleField({ control }: MemberFieldProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'role' });
  const error = fieldState.error?.message;
  const label = t('console.member.role');
  return (
    <View style={styles.field}>
      <AppText variant="label" color="secondaryText">
        {label}
      </AppText>
      <Row role="radiogroup" aria-label={label}>
        {ROLES.map(role => (
          <Chip
            key={role}
            label={t(`console.member.roles.${role}`)}
            selected={field.value === role}
            onPress={() => field.onChange(role)}
          />
        ))}
      </Row>
      <AppText
        role={error ? 'alert' : undefined}
        variant="secondary"
        color={error ? 'errorText' : 'secondaryText'}
      >
        {error ??
          t(
            `console.member.roleHints.${field.value === 'admin' ? 'admin' : 'member'}`,
          )}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
