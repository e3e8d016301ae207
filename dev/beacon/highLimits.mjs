/** Server settings whose rate limits a script does not reach. */
export const HIGH_LIMITS = {
  POSTS_PER_HOUR: '1000000',
  FLAGS_PER_HOUR: '1000000',
  REGISTRATIONS_PER_HOUR: '1000000',
};
