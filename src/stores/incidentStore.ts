import { unionBy, without } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Bike } from '@/logic/bike';
import {
  type Accident,
  bikeSnapshotSchema,
  createIncident,
  type Incident,
  type IncidentKind,
  isIncidentBlank,
  isIncidentOngoing,
} from '@/logic/incident';
import { toTimestamp } from '@/logic/time';
import { createIncidentStorage } from '@/storage/incidentStorage';

import type { StoreContext } from './storeContext';

type IncidentState = {
  /** Newest first. */
  records: Incident[];
  /** True while some change exists only in memory because its write failed. */
  hasWriteFailed: boolean;
  isLocating: boolean;
};

/**
 * Unlike a `RecordStore`, state changes before its write, and a failed write sets `hasWriteFailed`
 * instead of opening a dialog. Storage therefore never delays or covers the emergency numbers.
 */
export type IncidentStore = StoreApi<IncidentState> & {
  load(): Promise<void>;
  /** Adds `incident`, or replaces the incident with the same ID. */
  save(incident: Incident): Promise<void>;
  /** Creates an incident, linked to the only bike if `bikes` has exactly one. */
  create(kind: IncidentKind, bikes: readonly Bike[]): Incident;
  /** Returns the ongoing incident of `kind`, or creates one. */
  resumeOrCreate(kind: IncidentKind, bikes: readonly Bike[]): Incident;
  /** Merges `changes` into the latest version of `incident`, if it still exists. */
  update<T extends Incident>(incident: T, changes: Partial<T>): void;
  /** Records the current position. Without a fix, the recorded position is unchanged. */
  locate(accident: Accident): Promise<void>;
  addPhotos(id: string, names: readonly string[]): void;
  /** Removes the photo `name`, and deletes its file once the change is written. */
  removePhoto(id: string, name: string): Promise<void>;
  /** Copies edits of `bike` into the snapshots of open incidents. */
  syncBike(bike: Bike): void;
  /** Writes every unsaved incident. */
  flush(): Promise<void>;
  /** Removes `incident` and its photos. Resolves as `RunWrite` does. */
  remove(incident: Incident): Promise<boolean>;
};

export function createIncidentStore({ services, database, runWrite }: StoreContext): IncidentStore {
  const { clock, location, photos } = services;
  const storage = createIncidentStorage(database);
  const store = createStore<IncidentState>(() => ({
    records: [],
    hasWriteFailed: false,
    isLocating: false,
  }));
  const unsavedIncidents = new Map<string, Incident>();

  function findIncident(id: string): Incident | undefined {
    return store.getState().records.find((record) => record.id === id);
  }

  /** Sets the state to `records`, with unsaved versions taking precedence. */
  function setRecords(records: readonly Incident[]): void {
    store.setState({
      records: unionBy([...unsavedIncidents.values()], records, ({ id }) => id).sort(
        (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
      ),
    });
  }

  async function writeUnsavedIncidents(): Promise<void> {
    try {
      for (const incident of [...unsavedIncidents.values()]) {
        await storage.save(incident);
        // A version that was saved during this write stays for the next flush.
        if (unsavedIncidents.get(incident.id) === incident) unsavedIncidents.delete(incident.id);
      }
      store.setState({ hasWriteFailed: false });
    } catch {
      store.setState({ hasWriteFailed: true });
    }
  }

  async function flush(): Promise<void> {
    await runWrite(writeUnsavedIncidents);
  }

  function save(incident: Incident): Promise<void> {
    unsavedIncidents.set(incident.id, incident);
    setRecords(store.getState().records);
    return flush();
  }

  function update<T extends Incident>(incident: T, changes: Partial<T>): void {
    const latest = findIncident(incident.id);
    if (latest) void save({ ...latest, ...changes });
  }

  async function deletePhotoFiles(names: readonly string[]): Promise<void> {
    // A file that cannot be deleted now is an orphan, which the next launch removes.
    await photos.remove(names).catch(() => {});
  }

  async function locate(accident: Accident): Promise<void> {
    store.setState({ isLocating: true });
    const fix = await location.getCurrentFix();
    if (fix) {
      const accuracyM = fix.accuracyM !== null && fix.accuracyM > 0 ? fix.accuracyM : null;
      const recordedAt = toTimestamp(fix.timestampMs);
      update(accident, { position: { lat: fix.lat, lon: fix.lon, accuracyM, recordedAt } });
    }
    store.setState({ isLocating: false });
  }

  function create(kind: IncidentKind, bikes: readonly Bike[]): Incident {
    const nowMs = clock.now();
    const incident = {
      ...createIncident(kind, nowMs, clock.getUtcOffsetMinutes(nowMs)),
      bike: bikes.length === 1 ? bikeSnapshotSchema.parse(bikes[0]) : null,
    };
    void save(incident);
    if (incident.kind === 'accident') void locate(incident);
    return incident;
  }

  return {
    ...store,
    load: async () => setRecords(await storage.loadAll()),
    save,
    create,
    resumeOrCreate(kind, bikes) {
      const ongoingIncident = store
        .getState()
        .records.find((record) => record.kind === kind && isIncidentOngoing(record, clock.now()));
      if (!ongoingIncident) return create(kind, bikes);
      // The rider may have read the guide somewhere else before the accident.
      if (ongoingIncident.kind === 'accident' && isIncidentBlank(ongoingIncident)) {
        void locate(ongoingIncident);
      }
      return ongoingIncident;
    },
    update,
    locate,
    addPhotos(id, names) {
      const incident = findIncident(id);
      if (incident) update(incident, { photoNames: [...incident.photoNames, ...names] });
    },
    async removePhoto(id, name) {
      const incident = findIncident(id);
      if (!incident) return;
      await save({ ...incident, photoNames: without(incident.photoNames, name) });
      if (!unsavedIncidents.has(id)) await deletePhotoFiles([name]);
    },
    syncBike(bike) {
      const snapshot = bikeSnapshotSchema.parse(bike);
      for (const incident of store.getState().records) {
        if (incident.closed || incident.bike?.id !== bike.id) continue;
        if (!isEqual(snapshot, incident.bike)) update(incident, { bike: snapshot });
      }
    },
    flush,
    remove: ({ id, photoNames }) =>
      runWrite(async () => {
        await storage.remove(id);
        unsavedIncidents.delete(id);
        store.setState(({ records, hasWriteFailed }) => ({
          records: records.filter((record) => record.id !== id),
          hasWriteFailed: hasWriteFailed && unsavedIncidents.size > 0,
        }));
        await deletePhotoFiles(photoNames);
      }),
  };
}
