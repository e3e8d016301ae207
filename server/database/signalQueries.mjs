const MAX_BIGINT = '9223372036854775807';

/** A signal as the API returns it. $1 is the viewer's hash, or null. */
const SIGNAL_COLUMNS = `
  id, day, nicotine_type AS "nicotineType", text, support_count AS "supportCount",
  round(date_part('epoch', created_at) * 1000) AS "createdAt",
  author_hash IS NOT DISTINCT FROM $1::digest AS "isAuthor",
  EXISTS (SELECT FROM supports WHERE device_hash = $1 AND signal_id = id) AS "hasViewerSupported"`;

export function createSignalQueries({ query }) {
  return {
    async listVisibleSignals({ viewerHash, beforeId, limit }) {
      // With `limit` as a parameter, PostgreSQL would plan the statement again for each call.
      const { rows } = await query({
        name: `list_${limit}_visible_signals`,
        text: `SELECT ${SIGNAL_COLUMNS} FROM signals
               WHERE status = 'visible' AND id < $2
                 AND author_hash NOT IN (SELECT author_hash FROM blocks WHERE device_hash = $1)
               ORDER BY id DESC LIMIT ${limit}`,
        values: [viewerHash, beforeId ?? MAX_BIGINT],
      });
      return rows;
    },

    async findSignalByKey({ authorHash, idempotencyKey }) {
      const { rows } = await query(
        `SELECT ${SIGNAL_COLUMNS} FROM signals WHERE author_hash = $1 AND idempotency_key = $2`,
        [authorHash, idempotencyKey],
      );
      return rows[0];
    },

    async insertSignal({ authorHash, idempotencyKey, day, nicotineType, text, createdAt }) {
      const { rows } = await query(
        `INSERT INTO signals (author_hash, idempotency_key, day, nicotine_type, text, created_at)
         VALUES ($1, $2, $3, $4, $5, $6) RETURNING ${SIGNAL_COLUMNS}`,
        [authorHash, idempotencyKey, day, nicotineType, text, new Date(createdAt)],
      );
      return rows[0];
    },

    async lockSignal(signalId) {
      const { rows } = await query(
        `SELECT author_hash AS "authorHash", flag_count AS "flagCount", status
         FROM signals WHERE id = $1 FOR UPDATE`,
        [signalId],
      );
      return rows[0];
    },

    async deleteSignal(signalId) {
      await query('DELETE FROM signals WHERE id = $1', [signalId]);
    },

    async insertSupport({ deviceHash, signalId }) {
      await query(
        `WITH inserted AS (
           INSERT INTO supports (device_hash, signal_id) VALUES ($1, $2)
           ON CONFLICT DO NOTHING RETURNING signal_id
         )
         UPDATE signals SET support_count = support_count + 1 FROM inserted WHERE id = signal_id`,
        [deviceHash, signalId],
      );
    },

    async hasFlag({ signalId, flagHash }) {
      const result = await query('SELECT FROM flags WHERE signal_id = $1 AND flag_hash = $2', [
        signalId,
        flagHash,
      ]);
      return result.rowCount > 0;
    },

    async insertFlag({ signalId, flagHash }) {
      await query('INSERT INTO flags (signal_id, flag_hash) VALUES ($1, $2)', [signalId, flagHash]);
    },

    /** Returns whether the signal exists. */
    async updateModeration({ signalId, flagCount, status }) {
      const result = await query('UPDATE signals SET flag_count = $2, status = $3 WHERE id = $1', [
        signalId,
        flagCount,
        status,
      ]);
      return result.rowCount > 0;
    },
  };
}
