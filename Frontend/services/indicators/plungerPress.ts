/** Well above vibration, and well within the travel that a mounted indicator has left. */
const MIN_PRESS_TRAVEL_MM = 0.3;
const MAX_RETURN_ERROR_MM = 0.1;
/** A plunger that was already held down returns to its first value when pressed again, but does not stay there. */
const MIN_REST_TIME_MS = 700;
/** A plunger that stays displaced for longer was mounted meanwhile, and has a new rest value. */
const MAX_HOLD_TIME_MS = 5000;

/** 1 when the instrument counts up as the plunger is pushed in. */
export type CountingDirection = 1 | -1;

export interface PlungerPress {
  deviceId: string;
  direction: CountingDirection;
}

interface PlungerTrace {
  /** Null until the value has been steady for `MIN_REST_TIME_MS`, after travel that was no press. */
  restValueMm: number | null;
  directions: Set<CountingDirection>;
  steadyValueMm: number;
  steadySinceMs: number;
}

/**
 * Returns a function that takes the values of all indicators, and reports the one that travelled one way and came
 * back to rest. Travel of several indicators, or both ways, comes from turning the shaft, and restarts the detection.
 */
export function createPressDetector(): (deviceId: string, valueMm: number, timeMs: number) => PlungerPress | null {
  const traces = new Map<string, PlungerTrace>();

  function resetTrace(trace: PlungerTrace): void {
    trace.restValueMm = null;
    trace.directions.clear();
  }

  return function detectPress(deviceId, valueMm, timeMs) {
    const steadyState = { steadyValueMm: valueMm, steadySinceMs: timeMs };
    const trace: PlungerTrace = traces.get(deviceId) ?? { restValueMm: valueMm, directions: new Set(), ...steadyState };
    traces.set(deviceId, trace);
    if (Math.abs(valueMm - trace.steadyValueMm) > MAX_RETURN_ERROR_MM) Object.assign(trace, steadyState);
    const steadyTimeMs = timeMs - trace.steadySinceMs;
    if (trace.restValueMm === null) {
      if (steadyTimeMs >= MIN_REST_TIME_MS) trace.restValueMm = valueMm;
      return null;
    }

    const travelMm = valueMm - trace.restValueMm;
    if (Math.abs(travelMm) >= MIN_PRESS_TRAVEL_MM) trace.directions.add(travelMm > 0 ? 1 : -1);
    if ([...traces.values()].flatMap(({ directions }) => [...directions]).length > 1) traces.forEach(resetTrace);

    const [direction] = trace.directions;
    if (Math.abs(travelMm) <= MAX_RETURN_ERROR_MM) {
      return direction && steadyTimeMs >= MIN_REST_TIME_MS ? { deviceId, direction } : null;
    }
    if (steadyTimeMs >= MAX_HOLD_TIME_MS) resetTrace(trace);
    return null;
  };
}
