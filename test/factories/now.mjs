/** Friday 8 January 2027 at 15:00 in America/New_York, the default time zone of the tests. */
export const NOW = Date.parse('2027-01-08T20:00:00Z');
