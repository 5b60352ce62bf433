import type { DeviceReport, User } from '@geofence/contract';
import type { createMonitor, Trigger } from '../monitoring/monitor';
import type { Sender } from '../monitoring/sender';
import { listeningNotice } from '../push/notices';
import type { createStreamGateway } from '../push/streamGateway';
import { phoneChanged } from '../store/slices/phoneSlice';
import { userUpdated } from '../store/slices/sessionSlice';
import { coalesced } from './coalesced';
import type { Services } from './services';

interface UpkeepParts {
  monitor: ReturnType<typeof createMonitor> | null;
  push: ReturnType<typeof createStreamGateway>;
  sender: Sender;
  serverSignOut(): Promise<void>;
}

const SEND_AT_ONCE: Trigger[] = ['online', 'foreground', 'refresh'];

/** What each wake does, for whoever is signed in. */
export function createUpkeep(
  { api, device, store }: Services,
  { monitor, push, sender, serverSignOut }: UpkeepParts,
) {
  const { lifecycle } = device;
  const user = () => store.getState().session.user;
  let pushToken: string | undefined;

  /** Also how the phone learns of a new name, role or affiliation. */
  const reportDevice = coalesced(async () => {
    const report: DeviceReport = {
      timeZone: device.clock.timeZone(),
      pushToken,
    };
    if (monitor && user()?.role === 'member') {
      report.permissionState = store.getState().monitoring.status;
    }
    const updated = await api.request<User>({
      method: 'PUT',
      url: '/me/device',
      data: report,
      isReply: body => body.id === user()?.id,
    });
    store.dispatch(userUpdated(updated));
  });

  async function reportStatusChange() {
    const { session, monitoring } = store.getState();
    if (
      session.user?.role === 'member' &&
      session.user.permissionState !== monitoring.status
    ) {
      await reportDevice();
    }
  }

  async function serveRole(trigger: Trigger) {
    const role = user()?.role;
    const send = SEND_AT_ONCE.includes(trigger)
      ? sender.sendNow
      : sender.sendIfDue;
    // Each step is tried whatever became of the others; the next wake repeats what failed.
    await Promise.allSettled([
      role === 'member' ? monitor?.observe(trigger) : undefined,
      device.permissions
        .read()
        .then(access => store.dispatch(phoneChanged({ access }))),
      lifecycle.keepAlive(role === 'admin' ? listeningNotice() : null),
      lifecycle.setPeriodicWake(role !== 'operator'),
      send(),
    ]);
    await sender.sendIfDue();
    // A member's sync makes up for any reload message missed in the background.
    if (
      trigger !== 'reload' &&
      (role === 'admin' || lifecycle.isRunningFreely())
    ) {
      pushToken = await push.register();
    }
    await reportDevice();
    if (monitor && user()?.role === 'member' && role === 'member') {
      await monitor.sync();
      await sender.sendIfDue();
      await reportStatusChange();
    }
  }

  async function stopAll() {
    pushToken = undefined;
    push.stop();
    await Promise.all([monitor?.stop(), lifecycle.keepAlive(null)]);
    await serverSignOut();
    // Last, so that a wake finishes the job if the process dies before here.
    if (!user()) {
      await lifecycle.setPeriodicWake(
        Boolean(store.getState().session.unsettledSignInId),
      );
    }
  }

  async function run(trigger: Trigger): Promise<void> {
    await store.open();
    const role = user()?.role;
    if (!role) {
      return stopAll();
    }
    try {
      await serveRole(trigger);
    } finally {
      await store.save();
    }
    if (user() && user()?.role !== role) {
      await monitor?.stop();
      await run(trigger);
    }
  }

  return { run, reportStatusChange };
}
