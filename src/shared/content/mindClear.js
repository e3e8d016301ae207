/** The groups of levels on the level map. `color` is a key of `colors`. */
export const SECTORS = [
  { name: 'Landing site', firstLevel: 1, lastLevel: 15, color: 'primary' },
  { name: 'Ice fields', firstLevel: 16, lastLevel: 30, color: 'blue' },
  { name: 'Night ridge', firstLevel: 31, lastLevel: 45, color: 'violet' },
  { name: 'Far side', firstLevel: 46, lastLevel: 60, color: 'lime' },
];

export function findSector(level) {
  return SECTORS.find(sector => level <= sector.lastLevel);
}

/** The instruction on the first level, by the kind of the highlighted tile, or once `solved`. */
export const TUTORIAL_TEXTS = {
  source: 'Power starts at the reactor. Tap it until it faces right.',
  straight: 'Tap the outlined tile to turn it. Power flows where conduits meet.',
  junction: 'Some tiles need more than one turn. Tap this one until it fits.',
  corner: 'Corners bend the flow. Tap this one until both ends connect.',
  lamp: 'Lamps turn too. Light every lamp to clear the level.',
  solved: 'Every lamp is lit. Stay within the move target to earn three stars.',
};
