import { MINUTE_MS } from '@earthshine/domain/time/durations';
import { fetchInbox, saveAlertPrefs } from '../../../src/api/alerts';
import { createAlertFakes } from '../../fakes/alertFakes';
import {
  dumpPhoneStorage,
  loadHeadlessRuntime,
  signInPhone,
} from '../../support/app/accountActions';
import {
  advanceTime,
  createFollowingPhone,
  createScheduledPhone,
  EVENING,
  runBackgroundTask,
} from '../../support/app/alertActions';
import { createOnboardedPhone } from '../../support/app/TestPhone';
import { setConditions, testClock } from '../../support/app/testServer';

const SYNC_REQUEST = 'POST /alerts/sync';

async function fetchPhoneInbox(phone) {
  return fetchInbox((await loadHeadlessRuntime(phone)).authenticatedApi);
}

async function runTaskWithLostResponse(phone) {
  phone.network.dropsResponse = (request) => request === SYNC_REQUEST;
  await runBackgroundTask(phone);
  phone.network.dropsResponse = () => false;
}

/** Starts the app, and calls `runAction` on its account, while a background task's sync is in flight. */
async function interruptBackgroundTask(phone, runAction) {
  const { account } = await loadHeadlessRuntime(phone);
  let action;
  phone.network.dropsResponse = (request) => {
    if (request === SYNC_REQUEST && !action) {
      phone.services.backgroundSync.attachApp(async () => {});
      action = runAction(account);
    }
    return false;
  };
  await runBackgroundTask(phone);
  expect(action).toBeDefined();
  await action;
}

describe('a closed app', () => {
  it('displays an alert that a background task scheduled', async () => {
    const phone = await createScheduledPhone();

    await advanceTime(phone, EVENING);

    expect(phone.services.notifications.displayed).toHaveLength(1);
  });

  it('cancels its alerts when the forecast clouds over', async () => {
    const phone = await createScheduledPhone();

    await setConditions({ cloudCoverPct: 95 });
    await runBackgroundTask(phone);
    await advanceTime(phone, EVENING);

    expect(phone.services.notifications.displayed).toEqual([]);
    expect(await fetchPhoneInbox(phone)).toEqual([]);
  });

  it('cancels its alerts when another phone takes them over', async () => {
    const phone = await createScheduledPhone();
    const { authenticatedApi } = await loadHeadlessRuntime(phone);

    await saveAlertPrefs(authenticatedApi, { pushToken: 'other-phone' });
    await runBackgroundTask(phone);

    expect(phone.services.notifications.scheduled).toEqual([]);
  });

  it('requests no alerts while notifications are blocked', async () => {
    const phone = await createFollowingPhone();
    phone.services.notifications.isAllowed = false;

    await runBackgroundTask(phone);

    expect(phone.network.requests).not.toContain(SYNC_REQUEST);
  });

  it('sends no position for an account that never switched alerts on', async () => {
    const phone = await createOnboardedPhone();
    await signInPhone(phone);

    await runBackgroundTask(phone);

    expect(phone.network.requests).not.toContain(SYNC_REQUEST);
  });
});

describe('failures', () => {
  it('leaves the inbox empty when the notification service is unreachable', async () => {
    const phone = await createFollowingPhone();
    phone.services.notifications.scheduleAlert = () =>
      Promise.reject(new Error('Unreachable'));

    await runBackgroundTask(phone);
    await runBackgroundTask(phone);
    await advanceTime(phone, EVENING);

    expect(await fetchPhoneInbox(phone)).toEqual([]);
  });

  it('leaves the inbox empty when notifications were blocked after scheduling', async () => {
    const phone = await createScheduledPhone();
    phone.services.notifications.isAllowed = false;

    await runBackgroundTask(phone);
    await advanceTime(phone, EVENING);

    expect(await fetchPhoneInbox(phone)).toEqual([]);
  });

  it('displays a due alert once when its report is lost', async () => {
    const phone = await createFollowingPhone();
    await setConditions({ now: EVENING });
    phone.network.dropsRequest = () =>
      phone.services.notifications.displayed.length > 0;
    await runBackgroundTask(phone);

    phone.network.dropsRequest = () => false;
    await runBackgroundTask(phone);

    expect(phone.services.notifications.displayed).toHaveLength(1);
    expect(await fetchPhoneInbox(phone)).toHaveLength(1);
  });

  it('drops an offer that expired before the phone saw it', async () => {
    const phone = await createFollowingPhone();
    await runTaskWithLostResponse(phone);

    await advanceTime(phone, EVENING);
    await runBackgroundTask(phone);

    expect(phone.services.notifications.displayed).toEqual([]);
    expect(await fetchPhoneInbox(phone)).toEqual([]);
  });

  it('does not schedule again an alert that fired early after a change of time zone', async () => {
    const phone = await createScheduledPhone();
    const { notifications } = phone.services;
    const firedAlert = notifications.scheduled.shift();

    await runBackgroundTask(phone);

    expect(await notifications.listScheduledIds()).not.toContain(firedAlert.id);
  });
});

it.each([-90, 90])(
  'displays a due alert at once with a clock skew of %d minutes',
  async (skewMinutes) => {
    const phone = await createFollowingPhone();
    await setConditions({ now: EVENING });
    const { storage } = phone.services;
    const clock = {
      getTime: () => testClock.getTime() + skewMinutes * MINUTE_MS,
    };
    Object.assign(phone.services, createAlertFakes({ clock, storage }));

    await runBackgroundTask(phone);

    expect(phone.services.notifications.displayed).toHaveLength(1);
  },
);

describe('the end of a session', () => {
  it.each(['signOut', 'deleteEverything'])(
    'cancels the alerts at an offline %s',
    async (method) => {
      const phone = await createScheduledPhone(signInPhone);
      const { account, deviceStatus } = await loadHeadlessRuntime(phone);
      await phone.setOnline(false);
      deviceStatus.setOnline(false);

      await Promise.allSettled([account[method]()]);

      expect(phone.services.notifications.scheduled).toEqual([]);
    },
  );

  it('keeps the alerts that a sign-out cancelled out of the inbox', async () => {
    const phone = await createScheduledPhone(signInPhone);
    const { account, alerts } = await loadHeadlessRuntime(phone);

    await alerts.syncBeforeSignOut();
    await account.signOut();
    await advanceTime(phone, EVENING);
    await signInPhone(phone);

    expect(await fetchPhoneInbox(phone)).toEqual([]);
  });

  it('schedules nothing from a background sync that outlives a sign-out', async () => {
    const phone = await createFollowingPhone(signInPhone);

    await interruptBackgroundTask(phone, (account) => account.signOut());

    expect(phone.services.notifications.scheduled).toEqual([]);
  });

  it('stores nothing from a background sync that outlives a deletion', async () => {
    const phone = await createFollowingPhone(signInPhone);

    await interruptBackgroundTask(phone, (account) =>
      account.handleUnauthorized({ code: 'account_deleted' }),
    );

    expect(dumpPhoneStorage(phone)).toBe('');
  });
});
