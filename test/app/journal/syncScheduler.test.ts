import { observable, runInAction } from 'mobx';
import { RequestError } from '../../../src/api/client';
import { DeviceStatusStore } from '../../../src/stores/DeviceStatusStore';
import { SyncScheduler } from '../../../src/stores/sync/SyncScheduler';

let session;
let deviceStatus;
let runSync;
let scheduler;
let stopScheduler;

beforeEach(async () => {
  jest.useFakeTimers({ now: 0 });
  session = observable({ accountId: 'ada', token: 'token' });
  deviceStatus = new DeviceStatusStore();
  runSync = jest.fn(async () => {});
  scheduler = new SyncScheduler({ session, deviceStatus }, null, runSync);
  stopScheduler = scheduler.start();
  await jest.advanceTimersByTimeAsync(0);
  runSync.mockClear();
});

afterEach(() => {
  stopScheduler();
  jest.useRealTimers();
});

it('doubles the delay before each retry', async () => {
  const syncTimes = [];
  runSync.mockImplementation(async () => {
    syncTimes.push(Date.now());
    throw new RequestError('unreachable', null);
  });

  scheduler.requestSync();
  await jest.advanceTimersByTimeAsync(20_000);

  expect(syncTimes).toEqual([0, 2000, 6000, 14_000]);
});

it('does not retry while offline', async () => {
  runSync.mockRejectedValue(new RequestError('unreachable', null));
  await scheduler.requestSync();

  deviceStatus.setOnline(false);
  await jest.advanceTimersByTimeAsync(20_000);

  expect(runSync).toHaveBeenCalledTimes(1);
});

it('syncs on return to the foreground', async () => {
  deviceStatus.setForeground(false);

  deviceStatus.setForeground(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(runSync).toHaveBeenCalledTimes(1);
});

it('runs one more sync for all the requests made during a sync', async () => {
  runSync.mockImplementationOnce(async () => {
    scheduler.requestSync();
    scheduler.requestSync();
  });

  scheduler.requestSync();
  await jest.advanceTimersByTimeAsync(0);

  expect(runSync).toHaveBeenCalledTimes(2);
});

it('aborts a sync when the token changes', async () => {
  runSync.mockImplementation(async () =>
    runInAction(() => {
      session.token = 'another token';
    }),
  );

  await scheduler.requestSync();

  const [{ signal }] = runSync.mock.lastCall;
  expect(signal.aborted).toBe(true);
});
