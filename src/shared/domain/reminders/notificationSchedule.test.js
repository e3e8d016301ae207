import { buildDailyCravings } from '../../../../test/factories/insights';
import { buildProfile } from '../../../../test/factories/profiles';
import { buildTaperRecords } from '../../../../test/factories/taper';
import { getTimestampDaysAgo, NOW } from '../../../../test/factories/time';
import { toLocalDate, toLocalTime, toTimestamp } from '../../utils/calendar';
import { DEFAULT_RECORDS } from '../records/recordTypes';
import { listNotifications } from './notificationSchedule';

function buildRecords({ quitAt = getTimestampDaysAgo(40), logEntries = [], ...settings }) {
  return {
    ...DEFAULT_RECORDS,
    profile: buildProfile({ quitAt }),
    logEntries,
    reminderSettings: {
      times: [],
      areMilestonesEnabled: false,
      areForecastWarningsEnabled: false,
      ...settings,
    },
  };
}

function formatWallClock({ at }) {
  return `${toLocalDate(at)} ${toLocalTime(at)}`;
}

test('a null profile has no notifications', () => {
  expect(listNotifications(DEFAULT_RECORDS, NOW)).toEqual([]);
});

test.each([[['20:00']], [['16:00', '18:00', '20:00', '22:00']]])(
  'times %p with everything enabled stay under the iOS limit',
  times => {
    const logEntries = buildDailyCravings(20, '18:00');
    const records = buildRecords({
      times,
      logEntries,
      areMilestonesEnabled: true,
      areForecastWarningsEnabled: true,
    });

    expect(listNotifications(records, NOW)).toHaveLength(56);
  },
);

describe('check-ins', () => {
  test('start with the next time of day', () => {
    const notifications = listNotifications(buildRecords({ times: ['09:00', '20:00'] }), NOW);

    expect(notifications.slice(0, 2).map(formatWallClock)).toEqual([
      '2027-01-08 20:00',
      '2027-01-09 09:00',
    ]);
  });

  test('have a different text on each day of a week', () => {
    const notifications = listNotifications(buildRecords({ times: ['20:00'] }), NOW);

    expect(new Set(notifications.slice(0, 7).map(({ title }) => title)).size).toBe(7);
  });

  test('continue weekly after the daily ones', () => {
    const notifications = listNotifications(buildRecords({ times: ['20:00'] }), NOW);

    expect(notifications.slice(30, 33).map(formatWallClock)).toEqual([
      '2027-02-07 20:00',
      '2027-02-08 20:00',
      '2027-02-15 20:00',
    ]);
  });

  test('end with a notice that they are pausing', () => {
    const notifications = listNotifications(buildRecords({ times: ['20:00'] }), NOW);

    expect(notifications.at(-1)).toMatchObject({
      at: Date.parse('2027-05-03T20:00-04:00'),
      title: 'Check-ins are pausing',
    });
  });

  test('use the current time zone', () => {
    setTimeZone('Asia/Tokyo');

    const [notification] = listNotifications(buildRecords({ times: ['09:00'] }), NOW);

    expect(notification.at).toBe(Date.parse('2027-01-09T09:00+09:00'));
  });

  test.each([
    {
      hour: 'skipped',
      time: '02:30',
      date: '2027-03-13',
      expected: ['2027-03-14T03:30-04:00', '2027-03-15T02:30-04:00'],
    },
    {
      hour: 'repeated',
      time: '01:30',
      date: '2027-11-06',
      expected: ['2027-11-07T01:30-04:00', '2027-11-08T01:30-05:00'],
    },
  ])('occur once in a $hour daylight-saving hour', ({ time, date, expected }) => {
    const notifications = listNotifications(
      buildRecords({ times: [time] }),
      toTimestamp(date, '12:00'),
    );

    expect(notifications.slice(0, 2).map(({ at }) => at)).toEqual(expected.map(Date.parse));
  });

  test('do not recur when rescheduled during the repeated hour', () => {
    const [notification] = listNotifications(
      buildRecords({ times: ['01:30'] }),
      Date.parse('2027-11-07T01:10-05:00'),
    );

    expect(formatWallClock(notification)).toBe('2027-11-08 01:30');
  });
});

describe('milestones', () => {
  test('a daytime milestone is announced when it is reached', () => {
    const [notification] = listNotifications(
      buildRecords({ quitAt: NOW, areMilestonesEnabled: true }),
      NOW,
    );

    expect(notification).toMatchObject({
      at: Date.parse('2027-01-08T15:20-05:00'),
      title: 'New milestone: 20 min',
      url: 'landfall://milestones',
    });
  });

  test.each([
    ['21:39', '2027-01-08 21:59'],
    ['21:40', '2027-01-09 08:00'],
  ])('after quitting at %s, the first notification is at %s', (time, expected) => {
    const quitAt = toTimestamp('2027-01-08', time);
    const records = buildRecords({ quitAt, areMilestonesEnabled: true });

    const [notification] = listNotifications(records, quitAt);

    expect(formatWallClock(notification)).toBe(expected);
  });

  test.each(['2027-01-08T23:00-05:00', '2027-01-09T07:30-05:00'])(
    'at %s, the milestones of one night are a single notification at 08:00',
    dateTime => {
      const records = buildRecords({
        quitAt: toTimestamp('2027-01-08', '23:00'),
        areMilestonesEnabled: true,
      });

      const notifications = listNotifications(records, Date.parse(dateTime));

      expect(notifications.slice(0, 2)).toMatchObject([
        { at: Date.parse('2027-01-09T08:00-05:00'), title: 'New milestone: 8 hours' },
        { at: Date.parse('2027-01-10T08:00-05:00'), title: 'New milestone: 24 hours' },
      ]);
    },
  );
});

describe('a taper from January 8 to 28 with a step every 2 days', () => {
  function listNotificationsBeforeDayZero(now, areMilestonesEnabled = true) {
    const records = { ...buildRecords({ areMilestonesEnabled }), ...buildTaperRecords() };
    return listNotifications(records, now).filter(({ at }) => at < records.profile.quitAt);
  }

  test('announces the next two steps and the end', () => {
    const notifications = listNotificationsBeforeDayZero(NOW);

    expect(notifications.map(item => [formatWallClock(item), item.title])).toEqual([
      ['2027-01-10 08:00', 'A new step starts today'],
      ['2027-01-12 08:00', 'A new step starts today'],
      ['2027-01-27 18:00', 'Landfall is tomorrow'],
    ]);
  });

  test('keeps the notification of a step when rescheduled earlier on its date', () => {
    const [notification] = listNotificationsBeforeDayZero(toTimestamp('2027-01-10', '00:30'));

    expect(formatWallClock(notification)).toBe('2027-01-10 08:00');
  });

  test('announces nothing while milestones are disabled', () => {
    expect(listNotificationsBeforeDayZero(NOW, false)).toEqual([]);
  });
});

describe('forecast warnings', () => {
  test('precede the periods of today and tomorrow by 15 minutes', () => {
    const records = buildRecords({
      logEntries: buildDailyCravings(20, '18:00'),
      areForecastWarningsEnabled: true,
    });

    expect(listNotifications(records, NOW).map(formatWallClock)).toEqual([
      '2027-01-08 16:45',
      '2027-01-09 16:45',
    ]);
  });

  test('include a period that starts at 07:00', () => {
    const records = buildRecords({
      logEntries: buildDailyCravings(20, '08:00'),
      areForecastWarningsEnabled: true,
    });

    expect(listNotifications(records, NOW).map(formatWallClock)).toEqual(['2027-01-09 06:45']);
  });

  test.each([
    { condition: 'without opting in', dayCount: 20, time: '18:00', isEnabled: false },
    { condition: 'without a supported forecast', dayCount: 5, time: '18:00', isEnabled: true },
    { condition: 'at night', dayCount: 20, time: '03:00', isEnabled: true },
  ])('are absent $condition', ({ dayCount, time, isEnabled }) => {
    const records = buildRecords({
      logEntries: buildDailyCravings(dayCount, time),
      areForecastWarningsEnabled: isEnabled,
    });

    expect(listNotifications(records, NOW)).toEqual([]);
  });
});
