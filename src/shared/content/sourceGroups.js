import { NICOTINE_TYPES } from '../domain/profile/units';
import { BASE_CAPTIONS } from './baseCaptions';
import { HELPLINE_COUNTRIES } from './helplines';
import { MILESTONES_BY_NICOTINE_TYPE } from './milestones';
import { listAllMissions } from './missions';
import { SAFETY_NOTES } from './safetyNotes';

/** Returns one source for each address that `items` cite. */
function listCitedSources(items) {
  const sources = items.map(item => item.source).filter(source => source !== undefined);
  return [...new Map(sources.map(source => [source.url, source])).values()];
}

/** Returns the helplines that have a `source`, with their country and name as its `topic`. */
function listSourcedHelplines() {
  return HELPLINE_COUNTRIES.flatMap(country =>
    [country.quitline, country.crisisLine]
      .filter(helpline => helpline?.source !== undefined)
      .map(({ name, source }) => ({ source: { ...source, topic: `${country.name} · ${name}` } })),
  );
}

/** Returns every source that the content cites, as groups of `{ id, title, sources }`. */
export function listSourceGroups() {
  const milestones = Object.values(MILESTONES_BY_NICOTINE_TYPE).flat();
  const captions = Object.values(BASE_CAPTIONS).flatMap(Object.values).flat();
  const sharedSources = new Set(
    [...milestones, ...captions, ...SAFETY_NOTES].map(item => item.source),
  );
  const missionsWithOwnSource = NICOTINE_TYPES.flatMap(listAllMissions).filter(
    mission => !sharedSources.has(mission.source),
  );
  return [
    {
      id: 'recovery',
      title: 'Withdrawal and recovery',
      sources: listCitedSources([...milestones, ...captions]),
    },
    { id: 'missions', title: 'Daily missions', sources: listCitedSources(missionsWithOwnSource) },
    { id: 'safety', title: 'Safety and medication', sources: listCitedSources(SAFETY_NOTES) },
    {
      id: 'helplines',
      title: 'Helpline numbers',
      sources: listCitedSources(listSourcedHelplines()),
    },
  ];
}
