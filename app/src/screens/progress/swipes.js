const TURNING_DISTANCE = 80;
// A flick counts as the distance that it would cover in this many seconds.
const FLICK = 0.15;

export function reachOf(distance, speed) {
  "worklet";
  return distance + speed * FLICK;
}

/** The photos that a sideways drag moves on by: 1, -1 or 0. Distance is enough, and so is speed. */
export function turnOf({ translationX, velocityX }) {
  "worklet";
  const reach = reachOf(translationX, velocityX);
  return Math.abs(reach) > TURNING_DISTANCE ? -Math.sign(reach) : 0;
}
