/** Returns the `?fixture=` value and removes it from the address, so a reload keeps later edits. */
export function takeFixtureName() {
  const fixtureName = new URLSearchParams(location.search).get('fixture');
  history.replaceState(null, '', location.pathname);
  return fixtureName;
}
