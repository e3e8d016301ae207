import { createSignalQueries } from './signalQueries.mjs';

/** Each function that takes a `signalId` returns whether that signal exists. */
export function createModerationRepository(database) {
  const { updateModeration } = createSignalQueries(database);

  return {
    async listFlaggedSignals() {
      const { rows } = await database.query(
        `SELECT id, status, flag_count AS "flagCount", created_at AS "createdAt", text
         FROM signals WHERE flag_count > 0 ORDER BY flag_count DESC, id`,
      );
      return rows;
    },

    // The rows in `flags` stay, so the same devices cannot hide the signal again.
    restoreSignal: signalId => updateModeration({ signalId, flagCount: 0, status: 'visible' }),

    removeSignal: signalId => updateModeration({ signalId, flagCount: 0, status: 'removed' }),

    banAuthor: signalId =>
      database.runTransaction(async ({ query }) => {
        const { rows } = await query(
          `SELECT device_hash FROM devices JOIN signals ON author_hash = device_hash
           WHERE id = $1 FOR UPDATE OF devices`,
          [signalId],
        );
        if (rows.length === 0) {
          return false;
        }

        const values = [rows[0].device_hash];
        await query('INSERT INTO bans (device_hash) VALUES ($1) ON CONFLICT DO NOTHING', values);
        await query('SELECT FROM signals WHERE author_hash = $1 ORDER BY id FOR UPDATE', values);
        await query(
          "UPDATE signals SET status = 'removed', flag_count = 0 WHERE author_hash = $1",
          values,
        );
        return true;
      }),
  };
}
