import { SafeAreaProvider } from 'react-native-safe-area-context';

import { StoreContext } from '../../src/services/store/hooks/useAppStore';
import { OverlayLayoutProvider } from '../../src/shared/components/OverlayLayout';
import { NativeComponentsContext } from '../../src/shared/hooks/useNativeComponents';
import { ServicesContext } from '../../src/shared/hooks/useServices';
import { fakeNativeComponents } from '../fakes/fakeNativeComponents';
import { SAFE_AREA_METRICS } from '../fakes/safeAreaMetrics';

/** The contexts of a page that a test renders without App, to pass it arbitrary route params. */
export function PageProviders({ store, services, children }) {
  return (
    <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
      <ServicesContext value={services}>
        <NativeComponentsContext value={fakeNativeComponents}>
          <StoreContext value={store}>
            <OverlayLayoutProvider>{children}</OverlayLayoutProvider>
          </StoreContext>
        </NativeComponentsContext>
      </ServicesContext>
    </SafeAreaProvider>
  );
}
