import { createTestStore } from './createTestStore';

/** Returns the records after `editProfile` applies each of `edits` at NOW. */
export async function applyProfileEdits(records, ...edits) {
  const { actions, getRecords } = await createTestStore({ records });
  for (const edit of edits) {
    expect(await actions.editProfile(edit)).toEqual({ ok: true });
  }
  return getRecords();
}
