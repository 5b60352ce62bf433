import { DAY_FORMAT, type Day, type Timestamp } from '@geofence/contract';
import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { useRuntime } from './useRuntime';

type Instant = Timestamp | number;

/** Days and times in the viewer's zone, relative to the device's clock. */
export function useDates() {
  const { t } = useTranslation();
  const { clock } = useRuntime().device;

  const dayOf = (instant: Instant): Day => moment(instant).format(DAY_FORMAT);
  const daysAgo = (count: number): Day =>
    moment(clock.now()).subtract(count, 'days').format(DAY_FORMAT);
  const time = (instant: Instant) => moment(instant).format('HH:mm');

  /** "Today", "Yesterday" or "Mon 4 Jan 2027". */
  function dayName(day: Day) {
    if (day === daysAgo(0)) {
      return t('common.today');
    }
    return day === daysAgo(1)
      ? t('common.yesterday')
      : moment(day).format('ddd D MMM YYYY');
  }

  return {
    dayOf,
    daysAgo,
    dayName,
    time,
    /** "09:30" today, otherwise "4 Jan, 09:30". */
    when: (instant: Instant) =>
      dayOf(instant) === daysAgo(0)
        ? time(instant)
        : moment(instant).format('D MMM, HH:mm'),
    /** "5 minutes ago". A time just ahead of this device's clock counts as now. */
    ago: (instant: Instant) =>
      moment.min(moment(instant), moment(clock.now())).from(clock.now()),
  };
}
