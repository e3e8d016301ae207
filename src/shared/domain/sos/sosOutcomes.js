/** True if the user finished the mission of `session` and chose its outcome. */
export function isSessionCompleted(session) {
  return session.outcome !== 'abandoned';
}
