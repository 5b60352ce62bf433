import 'react-native-get-random-values';
import { v7 as uuid } from 'uuid';
import type { Device } from '../types';
import { serverUrl } from './buildSettings';
import { clock } from '../clock';
import { lifecycle } from './lifecycle/lifecycle';
import { regions } from './location/regions';
import { notifications } from './notifications/notifications';
import { permissions } from './permissions/permissions';
import { secrets } from './secrets';
import { storage } from './storage';

export const phoneDevice: Device = {
  clock,
  lifecycle,
  network: { serverUrl },
  notifications,
  permissions,
  regions,
  secrets,
  storage,
  newId: () => uuid(),
};
