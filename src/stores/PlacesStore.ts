import {
  type Coordinates,
  coordinatesSchema,
  getDistanceKm,
  roundCoordinates,
} from '@earthshine/domain/geo/coordinates';
import type { NamedPlace } from '@earthshine/domain/places/namedPlace';
import {
  computedStruct,
  makeAutoObservable,
  reaction,
  runInAction,
} from 'mobx';
import { z } from 'zod';
import type {
  CoreServices,
  LocationService,
  PositionResult,
  Unsubscribe,
} from '../services/coreServices';
import { PersistedValue } from './PersistedValue';
import type { SavedPlaces } from './places/SavedPlaces';

/** A shorter move keeps the position, and with it the cached forecast. */
const MIN_MOVE_KM = 10;
/** About 1 km: the precision at which the phone's position is stored and sent. */
export const POSITION_DECIMAL_PLACES = 2;

const stateSchema = z.object({
  /** The last known position; null while location is not allowed. */
  devicePosition: coordinatesSchema.nullable().default(null),
  /** The position of the current saved place, which takes precedence over `devicePosition`. */
  selectedPosition: coordinatesSchema.nullable().default(null),
});
type State = z.infer<typeof stateSchema>;

export class PlacesStore {
  private state: State = stateSchema.parse({});
  private readonly location: LocationService;
  private readonly persisted: PersistedValue<State>;

  constructor(
    { storage, location }: Pick<CoreServices, 'storage' | 'location'>,
    readonly saved: SavedPlaces,
  ) {
    this.location = location;
    this.persisted = new PersistedValue(storage, {
      key: 'places',
      version: 1,
      schema: stateSchema,
    });
    makeAutoObservable<this, 'location'>(this, {
      location: false,
      saved: false,
      // A rename or a sync must not count as a move, which starts an alert sync.
      currentPosition: computedStruct,
    });
  }

  get selectedPlace(): NamedPlace | null {
    const { selectedPosition } = this.state;
    return (selectedPosition && this.saved.findPlace(selectedPosition)) ?? null;
  }

  get devicePosition(): Coordinates | null {
    return this.state.devicePosition;
  }

  /** The position that Today and the Field clock show; null when the user must pick one. */
  get currentPosition(): Coordinates | null {
    const position = this.selectedPlace ?? this.devicePosition;
    return position && { lat: position.lat, lon: position.lon };
  }

  async load(): Promise<void> {
    const [state] = await Promise.all([
      this.persisted.load(),
      this.saved.load(),
    ]);
    runInAction(() => {
      this.state = state ?? this.state;
    });
  }

  start(): Unsubscribe {
    const stopSavedPlaces = this.saved.start();
    // A deletion on any phone, or a sign-out, can remove the current place.
    const stopReacting = reaction(
      () => this.state.selectedPosition !== null && !this.selectedPlace,
      (isRemoved) => isRemoved && this.updateState({ selectedPosition: null }),
      { fireImmediately: true },
    );
    return () => {
      stopSavedPlaces();
      stopReacting();
    };
  }

  /** Saves `place` if it is new, and makes it the current one. */
  async selectPlace(place: NamedPlace): Promise<void> {
    const { lat, lon } = place;
    await this.saved.addPlace(place);
    await this.updateState({ selectedPosition: { lat, lon } });
  }

  /** Switches to the phone's location, asking for permission if needed. */
  async selectDevicePosition(): Promise<PositionResult['status']> {
    const result = await this.location.requestPosition();
    if (result.status === 'found') {
      const devicePosition = roundCoordinates(
        result.position,
        POSITION_DECIMAL_PLACES,
      );
      await this.updateState({ devicePosition, selectedPosition: null });
    }
    return result.status;
  }

  /** Follows a move of over 10 km. Does nothing unless location was allowed before. */
  async refreshDevicePosition(): Promise<void> {
    const previousPosition = this.devicePosition;
    if (!previousPosition) {
      return;
    }
    const result = await this.location.requestPosition();
    if (result.status === 'denied') {
      await this.updateState({ devicePosition: null });
    } else if (
      result.status === 'found' &&
      getDistanceKm(previousPosition, result.position) > MIN_MOVE_KM
    ) {
      await this.updateState({
        devicePosition: roundCoordinates(
          result.position,
          POSITION_DECIMAL_PLACES,
        ),
      });
    }
  }

  private updateState(changes: Partial<State>): Promise<void> {
    Object.assign(this.state, changes);
    return this.persisted.save(this.state);
  }
}
