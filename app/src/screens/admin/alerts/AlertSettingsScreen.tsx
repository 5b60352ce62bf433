import type { Affiliation, AlertPref } from '@geofence/contract';
import { useTranslation } from 'react-i18next';
import { useManagedAffiliationsQuery } from '../../../api/affiliationService';
import { useAlertPrefsQuery } from '../../../api/alertPrefService';
import { SignOutButton } from '../../../components/common/SignOutButton';
import { Group } from '../../../components/layout/Group';
import { ListRow } from '../../../components/layout/ListRow';
import { Screen } from '../../../components/layout/Screen';
import { Loaded, StaleNotice } from '../../../components/states/Loaded';
import { useLiveRefresh } from '../../../hooks/useLiveRefresh';
import type { TabProps } from '../../../navigation/routes';
import { useAppSelector } from '../../../store/hooks';
import { NoAffiliation } from '../NoAffiliation';
import { NotificationsBanner } from './NotificationsBanner';

export function AlertSettingsScreen({ navigation }: TabProps<'AlertSettings'>) {
  const { t } = useTranslation();
  const user = useAppSelector(state => state.session.user);
  const affiliations = useManagedAffiliationsQuery();
  const all = affiliations.data ?? [];
  const prefs = useAlertPrefsQuery();
  useLiveRefresh(affiliations.refetch);
  useLiveRefresh(prefs.refetch);

  function summary({ onEnter, onExit, quietStart, quietEnd }: AlertPref) {
    if (!onEnter && !onExit) {
      return t('console.alerts.neither');
    }
    const one = onEnter ? 'enterOnly' : 'exitOnly';
    const kinds = t(`console.alerts.${onEnter && onExit ? 'both' : one}`);
    return quietStart && quietEnd
      ? t('console.alerts.quietFrom', {
          kinds,
          start: quietStart,
          end: quietEnd,
        })
      : kinds;
  }

  function row({ id, name, status }: Affiliation) {
    const pref = prefs.data?.find(({ affiliationId }) => affiliationId === id);
    const edit = () =>
      navigation.navigate('AlertEditor', {
        affiliationId: id,
        affiliationName: name,
      });
    return status === 'archived' ? (
      <ListRow
        key={id}
        title={name}
        detail={t('console.affiliation.archived')}
      />
    ) : (
      <ListRow
        key={id}
        title={name}
        detail={pref && summary(pref)}
        onPress={edit}
      />
    );
  }

  return (
    <Screen title={t('console.alerts.title')}>
      <StaleNotice query={prefs} />
      <NotificationsBanner />
      <Loaded<unknown> query={prefs.data ? affiliations : prefs}>
        {() =>
          all.length > 0 ? (
            <Group
              rows
              title={t('console.alerts.byAffiliation')}
              note={t('console.alerts.iphone')}
            >
              {all.map(row)}
            </Group>
          ) : (
            <NoAffiliation />
          )
        }
      </Loaded>
      {user && (
        <Group rows title={t('console.alerts.account')}>
          <ListRow title={user.displayName} detail={user.phone} />
        </Group>
      )}
      <SignOutButton message={t('console.alerts.signOut')} />
    </Screen>
  );
}
