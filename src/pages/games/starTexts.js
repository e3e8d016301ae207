import { MAX_STAR_COUNT } from '../../shared/domain/records/gameRecords';

export function formatStarCount(starCount, levelCount = 1) {
  return `${starCount} of ${levelCount * MAX_STAR_COUNT} stars`;
}
