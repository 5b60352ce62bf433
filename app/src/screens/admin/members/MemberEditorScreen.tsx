import { userSchema, type UserDetail } from '@geofence/contract';
import { skipToken } from '@reduxjs/toolkit/query';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  useDeleteUserMutation,
  useSaveUserMutation,
  useUserQuery,
} from '../../../api/userService';
import { Button } from '../../../components/common/Button';
import { showToast } from '../../../components/common/toast';
import {
  EditorLoader,
  EditorScreen,
} from '../../../components/forms/EditorScreen';
import { FormSwitch } from '../../../components/forms/FormSwitch';
import { PersonFields } from '../../../components/forms/PersonFields';
import { Group } from '../../../components/layout/Group';
import { useEditor } from '../../../hooks/useEditor';
import { useRuntime } from '../../../hooks/useRuntime';
import type { AdminProps } from '../../../navigation/routes';
import { DeleteButton } from '../DeleteButton';
import { AffiliationField } from './AffiliationField';
import { GeofencesField } from './GeofencesField';
import { memberValues } from './memberForm';
import { RoleField } from './RoleField';

export function MemberEditorScreen({ route }: AdminProps<'MemberEditor'>) {
  const { t } = useTranslation();
  const { affiliationId, userId } = route.params;
  const query = useUserQuery(userId ?? skipToken);
  return userId ? (
    <EditorLoader title={t('console.member.editTitle')} query={query}>
      {user => <MemberForm affiliationId={affiliationId} user={user} />}
    </EditorLoader>
  ) : (
    <MemberForm affiliationId={affiliationId} />
  );
}

function MemberForm(props: { affiliationId: string; user?: UserDetail }) {
  const { t } = useTranslation();
  const { affiliationId, user } = props;
  const { store, refresh } = useRuntime();
  const [saveUser] = useSaveUserMutation();
  const [deleteUser] = useDeleteUserMutation();
  const { form, control, submit, leave, status } = useEditor(
    userSchema,
    memberValues(affiliationId, user),
  );
  const role = useWatch({ control, name: 'role' });

  const saveThen = (next: () => void) =>
    submit(async (values, changes) => {
      const data = user ? changes : values;
      const saved = await saveUser({ id: user?.id, data }).unwrap();
      showToast(t('console.saved', { name: saved.displayName }));
      next();
      if (saved.id === store.getState().session.user?.id) {
        // An admin may just have changed their own role.
        void refresh();
      }
    });
  const save = saveThen(leave);

  // People added in a row mostly share an affiliation and its geofences.
  function startAnother() {
    form.reset(
      { ...form.getValues(), displayName: '', phone: '' },
      { keepFieldsRef: true },
    );
    form.setFocus('displayName');
  }

  return (
    <EditorScreen
      title={t(`console.member.${user ? 'editTitle' : 'newTitle'}`)}
      status={status}
      onSave={save}
    >
      <Group>
        <PersonFields
          control={control}
          phoneHint={user && t('console.member.phoneChangeHint')}
          onSubmit={save}
        />
        <RoleField control={control} />
      </Group>
      <Group rows title={t('console.member.access')}>
        <AffiliationField
          control={control}
          onMove={() => form.setValue('geofenceIds', [], { shouldDirty: true })}
        />
        {role === 'member' && <GeofencesField control={control} />}
        <FormSwitch
          control={control}
          name="active"
          label={t('console.active')}
          detail={t('console.member.activeHint')}
        />
      </Group>
      {user ? (
        <DeleteButton
          label={t('console.member.delete')}
          name={user.displayName}
          message={t('console.member.deleteMessage')}
          remove={() => deleteUser(user.id).unwrap()}
          onDeleted={leave}
        />
      ) : (
        <Button
          variant="outlined"
          label={t('console.member.saveAndAdd')}
          disabled={status.saving}
          onPress={saveThen(startAnother)}
        />
      )}
    </EditorScreen>
  );
}
