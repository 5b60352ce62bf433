import { alertPrefSchema, type AlertPref } from '@geofence/contract';
import { useTranslation } from 'react-i18next';
import {
  useAlertPrefQuery,
  useSaveAlertPrefMutation,
} from '../../../api/alertPrefService';
import { showToast } from '../../../components/common/toast';
import {
  EditorLoader,
  EditorScreen,
} from '../../../components/forms/EditorScreen';
import { FieldPair } from '../../../components/forms/FieldPair';
import { FormField } from '../../../components/forms/FormField';
import { FormSwitch } from '../../../components/forms/FormSwitch';
import { Group } from '../../../components/layout/Group';
import { useEditor } from '../../../hooks/useEditor';
import { useRuntime } from '../../../hooks/useRuntime';
import type { AdminProps } from '../../../navigation/routes';

export function AlertEditorScreen({ route }: AdminProps<'AlertEditor'>) {
  const { t } = useTranslation();
  const { affiliationId, affiliationName } = route.params;
  return (
    <EditorLoader
      title={t('console.alerts.title')}
      query={useAlertPrefQuery(affiliationId)}
    >
      {pref => <AlertForm pref={pref} affiliationName={affiliationName} />}
    </EditorLoader>
  );
}

function AlertForm(props: { pref: AlertPref; affiliationName: string }) {
  const { t } = useTranslation();
  const { pref, affiliationName } = props;
  const zone = useRuntime().device.clock.timeZone();
  const [savePref] = useSaveAlertPrefMutation();
  const { control, submit, leave, status } = useEditor(alertPrefSchema, {
    onEnter: pref.onEnter,
    onExit: pref.onExit,
    quietStart: pref.quietStart ?? '',
    quietEnd: pref.quietEnd ?? '',
  });

  const save = submit(async data => {
    await savePref({ id: pref.affiliationId, data }).unwrap();
    showToast(t('console.alerts.saved'));
    leave();
  });
  const timeField = {
    control,
    keyboardType: 'numbers-and-punctuation',
    onSubmitEditing: save,
  } as const;

  return (
    <EditorScreen
      title={t('console.alerts.title')}
      status={status}
      onSave={save}
    >
      <Group
        rows
        title={affiliationName}
        note={t('console.alerts.alwaysRecorded')}
      >
        <FormSwitch
          control={control}
          name="onEnter"
          label={t('console.alerts.onEnter')}
        />
        <FormSwitch
          control={control}
          name="onExit"
          label={t('console.alerts.onExit')}
        />
      </Group>
      <Group
        title={t('console.alerts.quiet')}
        note={t('console.alerts.quietHint', { zone })}
      >
        <FieldPair>
          <FormField
            {...timeField}
            name="quietStart"
            label={t('console.alerts.quietStart')}
          />
          <FormField
            {...timeField}
            name="quietEnd"
            label={t('console.alerts.quietEnd')}
          />
        </FieldPair>
      </Group>
    </EditorScreen>
  );
}
