import { geofenceSchema, type Geofence } from '@geofence/contract';
import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import {
  useDeleteGeofenceMutation,
  useGeofenceQuery,
  useSaveGeofenceMutation,
} from '../../../api/geofenceService';
import { showToast } from '../../../components/common/toast';
import {
  EditorLoader,
  EditorScreen,
} from '../../../components/forms/EditorScreen';
import { FieldPair } from '../../../components/forms/FieldPair';
import { FormField } from '../../../components/forms/FormField';
import { FormSwitch } from '../../../components/forms/FormSwitch';
import { NameField } from '../../../components/forms/NameField';
import { Group } from '../../../components/layout/Group';
import type { Point } from '../../../device/types';
import { useDraftId } from '../../../hooks/useDraftId';
import { useEditor } from '../../../hooks/useEditor';
import type { AdminProps } from '../../../navigation/routes';
import { DeleteButton } from '../DeleteButton';
import { degreesText, geofenceValues } from './geofenceForm';
import { PinMap } from './PinMap';
import { PlaceSearch } from './PlaceSearch';
import { RadiusField } from './RadiusField';

const AXES = ['latitude', 'longitude'] as const;

export function GeofenceEditorScreen({ route }: AdminProps<'GeofenceEditor'>) {
  const { t } = useTranslation();
  const { affiliationId, geofenceId } = route.params;
  const query = useGeofenceQuery(geofenceId ?? skipToken);
  return geofenceId ? (
    <EditorLoader title={t('console.geofence.editTitle')} query={query}>
      {fence => <GeofenceForm affiliationId={affiliationId} fence={fence} />}
    </EditorLoader>
  ) : (
    <GeofenceForm affiliationId={affiliationId} />
  );
}

function GeofenceForm(props: { affiliationId: string; fence?: Geofence }) {
  const { t } = useTranslation();
  const { affiliationId, fence } = props;
  const [saveGeofence] = useSaveGeofenceMutation();
  const [deleteGeofence] = useDeleteGeofenceMutation();
  const draftId = useDraftId();
  const { form, control, submit, leave, status } = useEditor(
    geofenceSchema,
    geofenceValues(affiliationId, fence),
  );

  const save = submit(async (values, changes) => {
    const data = fence ? changes : { ...values, draftId };
    const { name } = await saveGeofence({ id: fence?.id, data }).unwrap();
    showToast(t('console.saved', { name }));
    leave();
  });

  const setCentre = (point: Point) =>
    AXES.forEach(axis =>
      form.setValue(axis, degreesText(point[axis]), {
        shouldDirty: true,
        shouldValidate: true,
      }),
    );

  const coordinate = (axis: (typeof AXES)[number]) => (
    <FormField
      control={control}
      name={axis}
      label={t(`console.geofence.${axis}`)}
      // The decimal pads have no minus sign.
      keyboardType="numbers-and-punctuation"
      onSubmitEditing={save}
    />
  );

  return (
    <EditorScreen
      title={t(`console.geofence.${fence ? 'editTitle' : 'newTitle'}`)}
      status={status}
      onSave={save}
    >
      <Group>
        <NameField control={control} name="name" onSubmit={save} />
      </Group>
      <Group title={t('console.geofence.area')}>
        <PlaceSearch onPick={setCentre} />
        <PinMap control={control} onMovePin={setCentre} />
        <RadiusField control={control} onSubmit={save} />
        <FieldPair>
          {coordinate('latitude')}
          {coordinate('longitude')}
        </FieldPair>
      </Group>
      <Group rows>
        <FormSwitch
          control={control}
          name="active"
          label={t('console.active')}
          detail={t('console.geofence.activeHint')}
        />
      </Group>
      {fence && (
        <DeleteButton
          label={t('console.geofence.delete')}
          name={fence.name}
          message={t('console.geofence.deleteMessage')}
          remove={() => deleteGeofence(fence.id).unwrap()}
          onDeleted={leave}
        />
      )}
    </EditorScreen>
  );
}
