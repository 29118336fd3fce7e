import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@earthshine/domain/time/durations';
import { toIsoTime } from '@earthshine/domain/time/isoTime';
import fc from 'fast-check';
import { listPhotos } from '../../../src/stores/journal/journalEntry';
import {
  createDevice,
  fetchServerEntries,
  listBackupStates,
  listDevicePhotos,
  listPhoneFiles,
  loadJournal,
  saveEntry,
  setDeviceOnline,
  syncDevices,
} from '../../support/app/journalActions';
import { setConditions, testClock } from '../../support/app/testServer';
import { checkProperty } from '../../support/checkProperty';

/** Two devices of one account, and a model of what their user did. */
class Simulation {
  devices = [];
  /** Each saved version, as `{ id, updatedAt, notes }`. A deletion has null `notes`. */
  versions = [];
  entryIdsByPhotoId = new Map();
  removedPhotoIds = [];

  async addDevice(email, clockSkewMs) {
    const { phone } = await createDevice(email);
    phone.services.clock = { getTime: () => testClock.getTime() + clockSkewMs };
    this.devices.push(await loadJournal(phone));
  }

  async runStep({ deviceIndex, entryIndex, action, fault, elapsedMs }) {
    await setConditions({ now: toIsoTime(testClock.getTime() + elapsedMs) });
    if (action === 'restart') {
      this.devices[deviceIndex] = await loadJournal(
        this.devices[deviceIndex].phone,
      );
    }
    const device = this.devices[deviceIndex];
    this.setFault(device, fault);
    const { entries } = device.journal;
    const entry = entries[entryIndex % entries.length];

    if (action === 'restart') {
      await syncDevices(device);
    } else if (action === 'create' || !entry) {
      await this.saveVersion(device, randomUUID(), { photoCount: 1 });
    } else if (action === 'delete') {
      await this.deleteEntry(device, entry.id);
    } else if (action === 'addPhoto') {
      await this.saveVersion(device, entry.id, { photoCount: 1 });
    } else {
      const removedPhotoIds = listPhotos(entry.content)
        .slice(0, 1)
        .map(({ id }) => id);
      this.removedPhotoIds.push(...removedPhotoIds);
      await this.saveVersion(device, entry.id, { removedPhotoIds });
    }
  }

  /** `fault` is `offline`, `none`, or the method of the requests whose responses are lost. */
  setFault(device, fault) {
    setDeviceOnline(device, fault !== 'offline');
    device.network.dropsResponse = (line) => line.startsWith(fault);
  }

  async saveVersion(device, id, photoChanges) {
    const notes = `Version ${this.versions.length}`;
    const { updatedAt, content } = await saveEntry(
      device,
      id,
      { notes },
      photoChanges,
    );
    this.versions.push({ id, updatedAt, notes });
    content.photos.forEach((photo) => this.entryIdsByPhotoId.set(photo.id, id));
  }

  async deleteEntry(device, id) {
    await device.journal.deleteEntry(id);
    const text = device.phone.services.storage.values.get(`journal/${id}`);
    this.versions.push({
      id,
      updatedAt: JSON.parse(text).value.updatedAt,
      notes: null,
    });
    await syncDevices(device);
  }

  async syncWithoutFaults() {
    this.devices.forEach((device) => this.setFault(device, 'none'));
    await syncDevices(...this.devices, ...this.devices, ...this.devices);
  }
}

function summarizeEntry(id, notes, photos) {
  const photoKeys = photos.map((photo) => `${photo.id}:${photo.remoteKey}`);
  return [id, notes, ...photoKeys.sort()].join();
}

function expectDeviceToMatchServer(device, serverEntries) {
  expect(
    device.journal.entries
      .map(({ id, content }) =>
        summarizeEntry(id, content.notes, listPhotos(content)),
      )
      .sort(),
  ).toEqual(
    serverEntries
      .map(({ id, notes, photos }) => summarizeEntry(id, notes, photos))
      .sort(),
  );
  expect(listBackupStates(device)).toEqual(serverEntries.map(() => 'synced'));
  expect(listPhoneFiles(device.phone).sort()).toEqual(
    listDevicePhotos(device)
      .flatMap(({ localUri }) => localUri ?? [])
      .sort(),
  );
}

function expectLatestVersions({ versions }, serverEntries) {
  for (const { id } of versions) {
    const entryVersions = versions.filter((version) => version.id === id);
    const latestTime = Math.max(
      ...entryVersions.map(({ updatedAt }) => updatedAt),
    );
    const notes = serverEntries.find((entry) => entry.id === id)?.notes ?? null;
    expect(entryVersions).toContainEqual({ id, updatedAt: latestTime, notes });
  }
}

/** Covers the entries that were never deleted: a deletion takes their photos with it. */
function expectEachKeptPhotoOnce(
  { versions, entryIdsByPhotoId, removedPhotoIds },
  serverEntries,
) {
  const wasNeverDeleted = (entryId) =>
    !versions.some(({ id, notes }) => id === entryId && notes === null);
  const expectedIds = [...entryIdsByPhotoId.keys()].filter(
    (id) =>
      wasNeverDeleted(entryIdsByPhotoId.get(id)) &&
      !removedPhotoIds.includes(id),
  );
  const serverIds = serverEntries
    .filter(({ id }) => wasNeverDeleted(id))
    .flatMap(({ photos }) => photos.map(({ id }) => id));
  expect(serverIds.sort()).toEqual(expectedIds.sort());
}

const clockSkewArbitrary = fc.constantFrom(-DAY_MS, 0, MINUTE_MS, DAY_MS);
const stepArbitrary = fc.record({
  deviceIndex: fc.nat(1),
  entryIndex: fc.nat(2),
  action: fc.constantFrom(
    'create',
    'addPhoto',
    'removePhoto',
    'delete',
    'restart',
  ),
  fault: fc.constantFrom('none', 'offline', 'GET', 'PUT', 'POST', 'DELETE'),
  elapsedMs: fc.constantFrom(0, MINUTE_MS),
});

it('converges on two devices despite clock skew, lost responses and restarts', async () => {
  const property = fc.asyncProperty(
    fc.tuple(clockSkewArbitrary, clockSkewArbitrary),
    fc.array(stepArbitrary, { minLength: 6, maxLength: 12 }),
    async (clockSkewsMs, steps) => {
      const simulation = new Simulation();
      const email = `${randomUUID()}@example.com`;
      for (const clockSkewMs of clockSkewsMs) {
        await simulation.addDevice(email, clockSkewMs);
      }
      await simulation.saveVersion(simulation.devices[0], randomUUID(), {
        photoCount: 1,
      });

      for (const step of steps) {
        await simulation.runStep(step);
      }
      await simulation.syncWithoutFaults();

      const serverEntries = await fetchServerEntries(
        simulation.devices[0].phone,
      );
      simulation.devices.forEach((device) =>
        expectDeviceToMatchServer(device, serverEntries),
      );
      expectLatestVersions(simulation, serverEntries);
      expectEachKeptPhotoOnce(simulation, serverEntries);
    },
  );
  await checkProperty(property, 20);
}, 180_000);
