import BatteryFull from 'lucide-react-native/icons/battery-full';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Wifi from 'lucide-react-native/icons/wifi';
import { useCallback, useSyncExternalStore } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { App } from '../../src/App';
import { MS_PER_MINUTE, toLocalTime } from '../../src/shared/utils/calendar';
import { subscribeToClock } from '../../src/shared/utils/subscribeToClock';
import { fakeNativeComponents } from '../../test/fakes/fakeNativeComponents';

const NOTCH_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const HOME_BUTTON_INSETS = { top: 20, right: 0, bottom: 0, left: 0 };
const MIN_NOTCH_PHONE_WIDTH = 360;

function SystemBars({ services, insets }) {
  const time = useSyncExternalStore(
    useCallback(onTick => subscribeToClock(services, MS_PER_MINUTE, onTick), [services]),
    () => toLocalTime(services.clock.getTimestamp()),
  );

  return (
    <div aria-hidden>
      <div className="system-bar status-bar" style={{ height: insets.top }}>
        <span>{time}</span>
        <span className="status-icons">
          <Wifi size={15} />
          <BatteryFull size={20} />
        </span>
      </div>
      {insets.bottom > 0 && (
        <div className="system-bar home-bar" style={{ height: insets.bottom }}>
          <div className="home-indicator" />
        </div>
      )}
    </div>
  );
}

/**
 * The app on stand-ins, under the system bars and safe-area insets of a phone of this size.
 * KeyboardAvoidingView does nothing in a browser, so `isKeyboardVisible` reproduces its result: the
 * app ends at the keyboard, which covers the bottom inset, and the window keeps its size.
 */
export function PhoneScreen({ services, isKeyboardVisible = false }) {
  const { width } = useWindowDimensions();
  const insets = width >= MIN_NOTCH_PHONE_WIDTH ? NOTCH_INSETS : HOME_BUTTON_INSETS;

  return (
    <SafeAreaInsetsContext value={isKeyboardVisible ? { ...insets, bottom: 0 } : insets}>
      <App services={services} nativeComponents={fakeNativeComponents} />
      {isKeyboardVisible && (
        <div aria-hidden className="keyboard">
          <Keyboard size={56} strokeWidth={1} />
        </div>
      )}
      <SystemBars services={services} insets={insets} />
    </SafeAreaInsetsContext>
  );
}
