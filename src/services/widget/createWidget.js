/** Adapts the LandfallWidget native module, which stores the snapshot and reloads the widgets. */
export function createWidget({ widgetModule }) {
  return { setSnapshot: snapshot => widgetModule.setSnapshot(JSON.stringify(snapshot)) };
}
