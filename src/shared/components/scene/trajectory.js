// The descent is a parabola that is vertical at the pad.

export const LANDING_PAD = { x: 286, y: 192 };

const MAX_ALTITUDE = 144;
const MAX_DRIFT = 52;
const MAX_ROTATION = 26;
const MAX_SCALE_REDUCTION = 0.2;
const HALF_ALTITUDE_DAYS = 6;

export const TRAJECTORY_PATH = `M${LANDING_PAD.x} ${LANDING_PAD.y}q0 ${-MAX_ALTITUDE / 2} ${MAX_DRIFT} ${-MAX_ALTITUDE}`;

/**
 * Returns the lander's `{ x, y, rotation, scale }`. It is lower each day for any `remainingDays`,
 * moves most in the last week, and is still airborne at 0.
 */
export function getLanderPose(remainingDays) {
  const fraction = (remainingDays + 1) / (remainingDays + 2 + HALF_ALTITUDE_DAYS);
  return {
    x: LANDING_PAD.x + MAX_DRIFT * fraction ** 2,
    y: LANDING_PAD.y - MAX_ALTITUDE * fraction,
    rotation: MAX_ROTATION * fraction,
    scale: 1 - MAX_SCALE_REDUCTION * fraction,
  };
}
