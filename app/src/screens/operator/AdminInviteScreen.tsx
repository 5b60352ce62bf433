import { personSchema } from '@geofence/contract';
import { useTranslation } from 'react-i18next';
import { useInviteAdminMutation } from '../../api/affiliationService';
import { showToast } from '../../components/common/toast';
import { EditorScreen } from '../../components/forms/EditorScreen';
import { PersonFields } from '../../components/forms/PersonFields';
import { Group } from '../../components/layout/Group';
import { useEditor } from '../../hooks/useEditor';
import type { OperatorProps } from '../../navigation/routes';

export function AdminInviteScreen({ route }: OperatorProps<'AdminInvite'>) {
  const { t } = useTranslation();
  const { affiliationId, affiliationName } = route.params;
  const [inviteAdmin] = useInviteAdminMutation();
  const { control, submit, leave, status } = useEditor(personSchema, {
    displayName: '',
    phone: '',
  });

  const invite = submit(async data => {
    const admin = await inviteAdmin({ affiliationId, data }).unwrap();
    showToast(t('console.operator.invited', { name: admin.displayName }));
    leave();
  });

  return (
    <EditorScreen
      title={t('console.operator.invite')}
      saveLabel={t('console.operator.inviteConfirm')}
      status={status}
      onSave={invite}
    >
      <Group note={t('console.operator.inviteHint', { name: affiliationName })}>
        <PersonFields control={control} onSubmit={invite} />
      </Group>
    </EditorScreen>
  );
}
