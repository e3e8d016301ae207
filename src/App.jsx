import { useEffect, useState } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';

import { useLinkRoute } from './linking';
import { RootNavigator } from './RootNavigator';
import { startSubscriptions } from './services/startSubscriptions';
import { createAppStore } from './services/store/createAppStore';
import { StoreContext, useAppStore } from './services/store/hooks/useAppStore';
import { selectSettings } from './services/store/slices/settingsSlice';
import { OverlayLayoutProvider } from './shared/components/OverlayLayout';
import { ToastProvider, useToast } from './shared/components/Toast';
import { createPressFilter, PressFilterContext } from './shared/hooks/useDoubleTapGuard';
import { HapticsEnabledContext } from './shared/hooks/useHaptics';
import { NativeComponentsContext } from './shared/hooks/useNativeComponents';
import { ReducedMotionContext, useSystemReducedMotion } from './shared/hooks/useReducedMotion';
import { ServicesContext, useServices } from './shared/hooks/useServices';
import { colors } from './shared/theme';

function SaveErrorToast() {
  const saveError = useAppStore(state => state.saveError);
  const showToast = useToast();

  useEffect(() => {
    if (saveError !== null) {
      showToast({
        message: 'Couldn’t save. Check your phone’s free space and try again.',
        isError: true,
      });
    }
  }, [saveError, showToast]);

  return null;
}

function AppContent() {
  const isHydrated = useAppStore(state => state.loadStatus !== 'pending');
  const isHapticsEnabled = useAppStore(state => selectSettings(state).isHapticsEnabled);
  const isMotionReduced = useSystemReducedMotion();
  const linkRoute = useLinkRoute();
  const { clock } = useServices();
  const [acceptPress] = useState(() => createPressFilter(clock));

  return (
    <HapticsEnabledContext value={isHapticsEnabled}>
      <ReducedMotionContext value={isMotionReduced}>
        <PressFilterContext value={acceptPress}>
          <OverlayLayoutProvider>
            <ToastProvider>
              <SaveErrorToast />
              {isHydrated && <RootNavigator linkRoute={linkRoute} />}
            </ToastProvider>
          </OverlayLayoutProvider>
        </PressFilterContext>
      </ReducedMotionContext>
    </HapticsEnabledContext>
  );
}

/** `services` and `nativeComponents` hold everything that exists only on a phone. */
export function App({ services, nativeComponents }) {
  const [store] = useState(() => createAppStore(services));

  useEffect(() => {
    store.getState().hydrateStore();
    return startSubscriptions({ store, services });
  }, [store, services]);

  return (
    <ServicesContext value={services}>
      <NativeComponentsContext value={nativeComponents}>
        <StoreContext value={store}>
          <View style={styles.root}>
            <StatusBar barStyle="light-content" />
            <AppContent />
          </View>
        </StoreContext>
      </NativeComponentsContext>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
