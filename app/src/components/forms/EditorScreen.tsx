import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { useEditor } from '../../hooks/useEditor';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { Screen } from '../layout/Screen';
import { Loaded, type Query } from '../states/Loaded';

interface Props {
  title: string;
  status: ReturnType<typeof useEditor>['status'];
  onSave(): void;
  saveLabel?: string;
  children: ReactNode;
}

/** The frame of a `useEditor` form. Save, and the reason it failed, stay in view. */
export function EditorScreen(props: Props) {
  const { t } = useTranslation();
  const { saving, failure, discard } = props.status;
  const footer = (
    <>
      {failure ? (
        <Banner
          tone="error"
          title={t('common.failure.notSaved')}
          message={failure}
        />
      ) : null}
      <Button
        label={props.saveLabel ?? t('common.save')}
        busy={saving}
        onPress={props.onSave}
      />
    </>
  );
  return (
    <Screen title={props.title} onBack={useNavigation().goBack} footer={footer}>
      {props.children}
      <ConfirmDialog
        {...discard}
        title={t('common.discard.title')}
        message={t('common.discard.message')}
        confirmLabel={t('common.discard.confirm')}
        cancelLabel={t('common.discard.cancel')}
      />
    </Screen>
  );
}

interface LoaderProps<Data> {
  title: string;
  query: Query<Data>;
  children(data: Data): ReactNode;
}

/** Shows an empty frame with a way back until the record to edit has arrived. */
export function EditorLoader<Data>(props: LoaderProps<Data>) {
  const { title, query, children } = props;
  const { goBack } = useNavigation();
  return query.currentData === undefined ? (
    <Screen title={title} onBack={goBack}>
      <Loaded query={query}>{children}</Loaded>
    </Screen>
  ) : (
    children(query.currentData)
  );
}
