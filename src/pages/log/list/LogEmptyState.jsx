import { EmptyState } from '../../../shared/components/EmptyState';
import { ChartLegend } from './ChartLegend';

const SAMPLE_PEAKS = [
  { xFraction: 0.17, intensity: 6 },
  { xFraction: 0.35, intensity: 10 },
  { xFraction: 0.58, intensity: 5 },
  { xFraction: 0.77, intensity: 2 },
];
const SAMPLE_STARS = [{ xFraction: 0.69 }, { xFraction: 0.88 }];

const EMPTY_LOG_CONTENT = {
  layers: { peaks: SAMPLE_PEAKS, stars: SAMPLE_STARS },
  caption: 'Cravings are peaks. Wins are stars.',
  title: 'Your flight log',
  message: 'No entries yet — log your first craving or win.',
};

const CONTENT_BY_KIND = {
  craving: {
    layers: { peaks: SAMPLE_PEAKS },
    caption: 'A stronger craving is a higher peak.',
    title: 'No cravings logged',
    message: 'When one comes, tap Craving below. A number is enough.',
  },
  win: {
    layers: { stars: [{ xFraction: 0.28 }, { xFraction: 0.52 }, { xFraction: 0.74 }] },
    caption: 'Each win is a star in that day’s sky.',
    title: 'No wins logged yet',
    message: 'Got through a hard moment? Tap Win.',
  },
  slip: {
    layers: {},
    caption: 'A clear horizon.',
    title: 'No slips logged',
    message: 'If one happens after you quit, log it here. It won’t reset your days off.',
  },
};

/** `kind` is the filter without matches, or null when the whole log is empty. */
export function LogEmptyState({ kind }) {
  const { title, message, ...legend } = kind === null ? EMPTY_LOG_CONTENT : CONTENT_BY_KIND[kind];
  return <EmptyState illustration={<ChartLegend {...legend} />} title={title} message={message} />;
}
