import { createContext, useContext, useMemo, useState } from 'react';

const OverlayLayoutContext = createContext(null);

/** Shares the height of the focused page's footer with the toast, which appears above it. */
export function OverlayLayoutProvider({ children }) {
  const [footerHeight, setFooterHeight] = useState(0);
  const layout = useMemo(() => ({ footerHeight, setFooterHeight }), [footerHeight]);

  return <OverlayLayoutContext value={layout}>{children}</OverlayLayoutContext>;
}

/** `footerHeight` includes the tab bar and the bottom inset. */
export function useOverlayLayout() {
  return useContext(OverlayLayoutContext);
}
