/**
 * `level` identifies a course in stored scores. `shape` names a curve in tracingPaths.js, `color`
 * is a key of `colors`, and speeds are in field units per second.
 */
export const TRACING_COURSES = [
  {
    level: 1,
    name: 'Low orbit',
    description: 'One wide, easy loop',
    shape: 'ellipse',
    color: 'primary',
    durationMs: 30_000,
    startSpeed: 70,
    endSpeed: 230,
    isAdvanced: false,
  },
  {
    level: 2,
    name: 'Twin moons',
    description: 'A flowing figure eight',
    shape: 'figureEight',
    color: 'blue',
    durationMs: 40_000,
    startSpeed: 80,
    endSpeed: 270,
    isAdvanced: false,
  },
  {
    level: 3,
    name: 'Slingshot',
    description: 'Three sweeping turns',
    shape: 'trefoil',
    color: 'violet',
    durationMs: 45_000,
    startSpeed: 90,
    endSpeed: 310,
    isAdvanced: false,
  },
  {
    level: 4,
    name: 'Asteroid belt',
    description: 'A slalom with hairpins',
    shape: 'slalom',
    color: 'amber',
    durationMs: 50_000,
    startSpeed: 110,
    endSpeed: 330,
    isAdvanced: true,
  },
  {
    level: 5,
    name: 'Pulsar',
    description: 'Five fast petals',
    shape: 'rosette',
    color: 'rose',
    durationMs: 60_000,
    startSpeed: 120,
    endSpeed: 370,
    isAdvanced: true,
  },
  {
    level: 6,
    name: 'Wormhole',
    description: 'Loops within a loop',
    shape: 'epitrochoid',
    color: 'primary',
    durationMs: 60_000,
    startSpeed: 140,
    endSpeed: 420,
    isAdvanced: true,
  },
];

export const BASIC_COURSES = TRACING_COURSES.filter(course => !course.isAdvanced);
/** These need Premium. */
export const ADVANCED_COURSES = TRACING_COURSES.filter(course => course.isAdvanced);

export function findCourse(level) {
  return TRACING_COURSES.find(course => course.level === level);
}
