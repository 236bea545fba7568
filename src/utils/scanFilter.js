const MIN_AIM_TOLERANCE = 16;
const MAX_AIM_TOLERANCE = 48;
const ABSENCE_TIMEOUT_MS = 2000;

function getDistanceToInterval(position, start, length) {
  return Math.max(start - position, position - (start + length), 0);
}

/**
 * True if the code with `bounds` lies at the center of a camera view of `viewSize`. The tolerance
 * grows with the code, so one aliquot held close is easy to hit while its small neighbors in a box are
 * ignored. A code without bounds is accepted, since some types have none on iOS.
 */
export function isUnderReticle(bounds, viewSize) {
  const codeSize = bounds ? Math.max(bounds.size.width, bounds.size.height) : 0;
  if (codeSize === 0) return true;
  const distance = Math.hypot(
    getDistanceToInterval(viewSize.width / 2, bounds.origin.x, bounds.size.width),
    getDistanceToInterval(viewSize.height / 2, bounds.origin.y, bounds.size.height),
  );
  return distance <= Math.min(MAX_AIM_TOLERANCE, Math.max(MIN_AIM_TOLERANCE, codeSize * 0.75));
}

/** A camera reports a code on every frame. This passes it once, until it has left the view. */
export function createRepeatFilter() {
  const lastSeenTimes = new Map();
  let pausedKeys = [];
  const isInView = (key, time) => Math.abs(time - lastSeenTimes.get(key)) < ABSENCE_TIMEOUT_MS;

  return {
    /** Records that `key` was seen at `time` (in milliseconds), and returns whether it is new. */
    recordSighting(key, time) {
      const isNew = !isInView(key, time);
      lastSeenTimes.set(key, time);
      return isNew;
    },
    /** Keeps a code that is in view as seen, without passing one that has not been seen yet. */
    extendSighting(key, time) {
      if (isInView(key, time)) lastSeenTimes.set(key, time);
    },
    clearSightings() {
      lastSeenTimes.clear();
      pausedKeys = [];
    },
    pauseTimeouts(time) {
      pausedKeys = [...lastSeenTimes.keys()].filter((key) => isInView(key, time));
    },
    /** A code that was in view when the camera stopped counts as still in view. */
    resumeTimeouts(time) {
      pausedKeys.forEach((key) => lastSeenTimes.set(key, time));
    },
  };
}
