import { NICOTINE_TYPES } from '../domain/units';
import { BASE_CAPTIONS } from './baseCaptions';
import { HELPLINE_COUNTRIES } from './helplines';
import { MILESTONES_BY_NICOTINE_TYPE } from './milestones';
import { listAllMissions } from './missions';
import { SAFETY_NOTES } from './safetyNotes';

function getSourceHostName({ source }) {
  return source.url.split('/')[2].replace(/^www\./, '');
}

/** Returns one `{ name, url, description }` for each address that `items` cite. */
function listCitedSources(items, describeItem) {
  const entries = items
    .filter(item => item.source !== undefined)
    .map(item => [item.source.url, { ...item.source, description: describeItem(item) }]);
  return [...new Map(entries).values()];
}

/** Returns every source that the content cites, as groups of `{ title, sources }`. */
export function listSourceGroups() {
  const milestones = Object.values(MILESTONES_BY_NICOTINE_TYPE).flat();
  const captions = Object.values(BASE_CAPTIONS).flatMap(Object.values).flat();
  const sharedSources = new Set(
    [...milestones, ...captions, ...SAFETY_NOTES].map(item => item.source),
  );
  const missionsWithOwnSource = NICOTINE_TYPES.flatMap(listAllMissions).filter(
    mission => !sharedSources.has(mission.source),
  );
  const helplines = HELPLINE_COUNTRIES.flatMap(({ name, quitline, crisisLine }) =>
    [quitline, crisisLine].map(helpline => ({ ...helpline, countryName: name })),
  );
  return [
    {
      title: 'Withdrawal and recovery',
      sources: listCitedSources([...milestones, ...captions], getSourceHostName),
    },
    {
      title: 'More from the daily missions',
      sources: listCitedSources(missionsWithOwnSource, getSourceHostName),
    },
    { title: 'Safety and medication', sources: listCitedSources(SAFETY_NOTES, note => note.title) },
    {
      title: 'Helpline numbers',
      sources: listCitedSources(helplines, ({ countryName, name }) => `${countryName} · ${name}`),
    },
  ];
}
