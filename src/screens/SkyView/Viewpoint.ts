import type { HorizontalPosition } from '@earthshine/domain/astronomy/observerFrame';
import {
  DEFAULT_FIELD_OF_VIEW_DEG,
  zoomFieldOfView,
} from '@earthshine/domain/sky/fieldOfView';
import {
  getLevelAxes,
  turnAxes,
  type ViewAxes,
} from '@earthshine/domain/sky/orientation/viewAxes';
import type { Unsubscribe } from '../../services/coreServices';

export interface ViewState {
  axes: ViewAxes;
  fieldOfViewDeg: number;
}

/**
 * The direction and zoom of the view, as a store for `useSyncExternalStore`.
 * It publishes at most once per animation frame, so a slow phone drops samples
 * instead of queueing renders.
 */
export class Viewpoint {
  private latestState: ViewState = {
    axes: getLevelAxes({ azimuthDeg: 90, altitudeDeg: 18 }),
    fieldOfViewDeg: DEFAULT_FIELD_OF_VIEW_DEG,
  };
  private publishedState = this.latestState;
  private readonly listeners = new Set<() => void>();

  getState = (): ViewState => this.publishedState;

  subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  setAxes(axes: ViewAxes): void {
    this.updateState({ axes });
  }

  turnBy(change: HorizontalPosition): void {
    this.setAxes(turnAxes(this.latestState.axes, change));
  }

  zoomBy(scale: number): void {
    this.updateState({
      fieldOfViewDeg: zoomFieldOfView(this.latestState.fieldOfViewDeg, scale),
    });
  }

  private updateState(changes: Partial<ViewState>): void {
    const isFrameRequested = this.latestState !== this.publishedState;
    this.latestState = { ...this.latestState, ...changes };
    if (!isFrameRequested) {
      requestAnimationFrame(() => {
        this.publishedState = this.latestState;
        this.listeners.forEach((listener) => listener());
      });
    }
  }
}
