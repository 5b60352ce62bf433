import type { AlertMessage } from '@geofence/contract';
import moment from 'moment';
import type { Notice } from '../device/types';
import { i18n } from '../i18n';
import type { Crossing } from '../monitoring/detection';

const timeLine = (at: number | string) =>
  i18n.t('notices.time', { time: moment(at).format('HH:mm, D MMM') });

export const ownCrossingNotice = ({ fence, type, at }: Crossing): Notice => ({
  id: `${fence.id}-${type}-${at}`,
  title: i18n.t(`notices.own.${type}`, { place: fence.name }),
  body: timeLine(at),
});

const alertTitle = ({ type, memberName, geofenceName }: AlertMessage) =>
  i18n.t(`notices.alert.${type}`, { member: memberName, place: geofenceName });

export const alertNotice = (alert: AlertMessage): Notice => ({
  id: alert.id,
  title: alertTitle(alert),
  body: timeLine(alert.occurredAt),
  target: alert.payload,
});

export const summaryNotice = (count: number): Notice => ({
  id: 'summary',
  title: i18n.t('notices.summaryTitle', { count }),
  body: i18n.t('notices.summaryBody'),
  target: {},
});

export const listeningNotice = () => ({
  title: i18n.t('notices.listeningTitle'),
  body: i18n.t('notices.listeningBody'),
});
