export function createDeviceQueries({ query }) {
  return {
    async upsertDevice({ deviceHash, pushToken, reminderTimes }) {
      await query(
        `INSERT INTO devices (device_hash, push_token, reminder_times) VALUES ($1, $2, $3)
         ON CONFLICT (device_hash) DO UPDATE SET push_token = $2, reminder_times = $3`,
        [deviceHash, pushToken, reminderTimes],
      );
    },

    /** Returns whether the device is registered. */
    async lockDevice(deviceHash) {
      const result = await query('SELECT FROM devices WHERE device_hash = $1 FOR UPDATE', [
        deviceHash,
      ]);
      return result.rowCount > 0;
    },

    async deleteDevice(deviceHash) {
      await query(
        `SELECT FROM signals
         WHERE id IN (SELECT id FROM signals WHERE author_hash = $1
                      UNION SELECT signal_id FROM supports WHERE device_hash = $1)
         ORDER BY id FOR UPDATE`,
        [deviceHash],
      );
      await query(
        `UPDATE signals SET support_count = support_count - 1
         WHERE id IN (SELECT signal_id FROM supports WHERE device_hash = $1)`,
        [deviceHash],
      );
      await query('DELETE FROM devices WHERE device_hash = $1', [deviceHash]);
    },

    async hasBan(deviceHash) {
      const result = await query('SELECT FROM bans WHERE device_hash = $1', [deviceHash]);
      return result.rowCount > 0;
    },

    async insertBlock({ deviceHash, authorHash }) {
      await query(
        'INSERT INTO blocks (device_hash, author_hash) VALUES ($1, $2) ON CONFLICT DO NOTHING',
        [deviceHash, authorHash],
      );
    },

    /** Returns the timestamps of the events, oldest first. */
    async listRateEvents({ deviceHash, action, after }) {
      const { rows } = await query(
        `SELECT created_at FROM rate_events
         WHERE device_hash = $1 AND action = $2 AND created_at > $3
         ORDER BY created_at`,
        [deviceHash, action, new Date(after)],
      );
      return rows.map(row => row.created_at.getTime());
    },

    async insertRateEvent({ deviceHash, action, createdAt }) {
      await query('INSERT INTO rate_events (device_hash, action, created_at) VALUES ($1, $2, $3)', [
        deviceHash,
        action,
        new Date(createdAt),
      ]);
    },

    async deleteRateEvents({ before }) {
      await query('DELETE FROM rate_events WHERE created_at < $1', [new Date(before)]);
    },
  };
}
