import { createContext, useContext, useMemo, useState } from 'react';

const OverlayLayoutContext = createContext(null);

/** Stacks the focused page's footer, a banner and the toast from the bottom edge of the window. */
export function OverlayLayoutProvider({ children }) {
  const [footerHeight, setFooterHeight] = useState(0);
  const [bannerHeight, setBannerHeight] = useState(0);
  const layout = useMemo(
    () => ({ footerHeight, bannerHeight, setFooterHeight, setBannerHeight }),
    [footerHeight, bannerHeight],
  );

  return <OverlayLayoutContext value={layout}>{children}</OverlayLayoutContext>;
}

/** `footerHeight` includes the tab bar and the bottom inset; `bannerHeight` includes its margin. */
export function useOverlayLayout() {
  return useContext(OverlayLayoutContext);
}
