import { KM_PER_AU } from 'astronomy-engine';
import {
  findNextGreatestElongation,
  findNextOpposition,
} from '../../astronomy/eventTimes';
import type { SkyClass } from '../../astronomy/skyBrightness';
import { getSkyObject } from '../../astronomy/skyObjects';
import type { SkySnapshot } from '../../astronomy/SkySnapshot';
import {
  getAngleDeg,
  getLength,
  subtractVectors,
  type Vector3,
} from '../../astronomy/vector';
import { requireSkyObjectId } from '../../catalog/phenomenon';
import type { SkyEvent } from '../../catalog/signalModels';
import { isAngleInRange } from '../../geo/angles';
import { DAY_MS } from '../../time/durations';
import { floorTime } from '../../time/interval';
import { clampValue } from '../../utils/clampValue';
import { memoizeFunction } from '../../utils/memoize';
import type { SignalEvidence } from '../signalEvidence';
import type { Sample, SiteConditions } from '../SiteConditions';
import type { SignalContext } from './signalTypes';

/** An opposition or a greatest elongation is active this long on either side. */
const DATED_EVENT_MARGIN_MS = 7 * DAY_MS;
/** The magnitudes at which a conjunction's star or star cluster becomes visible. */
const COMPANION_STAR_MAGNITUDE = 1.4;
const COMPANION_CLUSTER_MAGNITUDE = 3.5;

/** The state of a sky event, before the site's horizon and sky are considered. */
interface SkyEventState {
  vector: Vector3;
  requiredLimitingMagnitude: number;
  /** From 0 to 1: how good this instance of the event is. */
  strength: number;
  evidence: SignalEvidence;
}

/** Returns null while the event is not taking place. */
type SkyEventFunction = (sample: Sample) => SkyEventState | null;

const findOpposition = memoizeFunction(100, findNextOpposition);
const findGreatestElongation = memoizeFunction(100, findNextGreatestElongation);

/** A solar system body, with its magnitude at the start of the period. */
interface TrackedBody {
  id: string;
  magnitude: number;
}

function getBodyState(
  sky: SkySnapshot,
  { id, magnitude }: TrackedBody,
  strength: number,
  evidence: SignalEvidence,
): SkyEventState {
  return {
    vector: sky.getVector(id),
    requiredLimitingMagnitude: magnitude,
    strength,
    evidence,
  };
}

/** The strength falls from 1 at the event to 0.7 at the margin. */
function trackDatedEvent(
  planet: TrackedBody,
  evidence: Extract<SignalEvidence, { eventTime: number }>,
): SkyEventFunction {
  return ({ sky, time }) => {
    const marginFraction =
      Math.abs(time - evidence.eventTime) / DATED_EVENT_MARGIN_MS;
    return marginFraction > 1
      ? null
      : getBodyState(sky, planet, 1 - 0.3 * marginFraction, evidence);
  };
}

function getCompanionMagnitude(sky: SkySnapshot, companionId: string): number {
  switch (getSkyObject(companionId).kind) {
    case 'solarSystem':
      return sky.getMagnitude(companionId);
    case 'star':
      return COMPANION_STAR_MAGNITUDE;
    default:
      return COMPANION_CLUSTER_MAGNITUDE;
  }
}

/** The strength falls from 1 at no separation to 0.7 at `maxSeparationDeg`. */
function trackConjunction(
  { companionId, maxSeparationDeg }: Extract<SkyEvent, { kind: 'conjunction' }>,
  body: TrackedBody,
  { frame, period }: SiteConditions,
): SkyEventFunction {
  const companionMagnitude = getCompanionMagnitude(
    period.snapshots[0],
    companionId,
  );
  const pair = {
    id: body.id,
    magnitude: Math.max(body.magnitude, companionMagnitude),
  };
  return ({ sky }) => {
    const separationDeg = getAngleDeg(
      subtractVectors(sky.getVector(body.id), frame.position),
      subtractVectors(sky.getVector(companionId), frame.position),
    );
    const strength = 1 - (0.3 * separationDeg) / maxSeparationDeg;
    return separationDeg > maxSeparationDeg
      ? null
      : getBodyState(sky, pair, strength, {
          kind: 'conjunction',
          separationDeg,
        });
  };
}

export function trackSkyEvent(
  event: SkyEvent,
  { phenomenon, conditions }: SignalContext,
  skyClass: SkyClass,
): SkyEventFunction {
  if (event.kind === 'fixedObject' || event.kind === 'eclipticGlow') {
    const evidence: SignalEvidence = { kind: 'faintObject', skyClass };
    return ({ sky }) => ({
      vector:
        event.kind === 'fixedObject'
          ? sky.getVector(requireSkyObjectId(phenomenon))
          : sky.getEclipticVector(event.elongationDeg),
      requiredLimitingMagnitude: event.requiredLimitingMagnitude,
      strength: 1,
      evidence,
    });
  }

  const bodyId = requireSkyObjectId(phenomenon);
  const magnitude = conditions.period.snapshots[0].getMagnitude(bodyId);
  const body = { id: bodyId, magnitude };
  const searchStart = floorTime(
    conditions.period.start - DATED_EVENT_MARGIN_MS,
    DAY_MS,
  );
  switch (event.kind) {
    case 'planet': {
      const strength = clampValue(0.8 - 0.1 * magnitude, 0.5, 1);
      return ({ sky }) =>
        getBodyState(sky, body, strength, { kind: 'planet', magnitude });
    }
    case 'opposition':
      return trackDatedEvent(body, {
        kind: 'opposition',
        eventTime: findOpposition(bodyId, searchStart),
      });
    case 'greatestElongation':
      return trackDatedEvent(body, {
        kind: 'greatestElongation',
        eventTime: findGreatestElongation(
          bodyId,
          event.visibility,
          searchStart,
        ),
      });
    case 'conjunction':
      return trackConjunction(event, body, conditions);
    case 'moonPhase':
      return ({ sky }) => {
        const isInPhase = isAngleInRange(
          sky.getLongitudeFromSunDeg('moon'),
          ...event.phaseRangeDeg,
        );
        const isNear =
          getLength(sky.moon) * KM_PER_AU <= (event.maxDistanceKm ?? Infinity);
        return isInPhase && isNear
          ? getBodyState(sky, body, 1, {
              kind: 'moonPhase',
              illuminationPct: Math.round(sky.moonIlluminationPct),
            })
          : null;
      };
  }
}
