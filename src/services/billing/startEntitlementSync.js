import { selectProfile } from '../store/slices/profileSlice';

const selectIsSetUp = state => selectProfile(state) !== null;

/**
 * Refreshes the cached entitlement after launch or onboarding, on return to the foreground and on
 * app store events. Returns a function that stops the refreshes.
 */
export function startEntitlementSync({ store, services }) {
  // Without a profile nothing is cached, so storage stays empty after a delete-all.
  function refreshEntitlement() {
    const state = store.getState();
    if (selectIsSetUp(state)) {
      state.refreshEntitlement();
    }
  }

  const unsubscribeFromStore = store.subscribe((state, previousState) => {
    if (selectIsSetUp(state) && !selectIsSetUp(previousState)) {
      refreshEntitlement();
    }
  });
  const appStateSubscription = services.appState.addEventListener('change', appState => {
    if (appState === 'active') {
      refreshEntitlement();
    }
  });
  const billingSubscription = services.billing.addChangeListener(refreshEntitlement);

  return () => {
    unsubscribeFromStore();
    appStateSubscription.remove();
    billingSubscription.remove();
  };
}
