import { MAX_MODULE_LEVEL } from '../../shared/content/baseModules';

export function describeModuleLevel({ name, level }) {
  return `${name}, level ${level} of ${MAX_MODULE_LEVEL}`;
}

/** Counts from the `cleanDays` of the current attempt, which can be fewer than the base shows. */
export function describeNextUnlock({ level, unlockDays }, cleanDays, { formatCount }) {
  if (level === MAX_MODULE_LEVEL) {
    return 'Fully built';
  }
  return `${formatCount(unlockDays[level] - cleanDays, 'clean day')} to Level\u00A0${level + 1}`;
}
