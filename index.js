import 'react-native-get-random-values';

import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import * as pickerModule from '@react-native-documents/picker';
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import {
  AccessibilityInfo,
  AppRegistry,
  AppState,
  Linking,
  NativeEventEmitter,
  NativeModules,
  Platform,
  Share,
} from 'react-native';
import * as fileAccessModule from 'react-native-file-access';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import hapticModule from 'react-native-haptic-feedback';
import LinearGradient from 'react-native-linear-gradient';
import * as localizeModule from 'react-native-localize';
import notificationModule from 'react-native-notify-kit';
import PagerView from 'react-native-pager-view';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { v4 as generateUuid } from 'uuid';

import { name as appName } from './app.json';
import { beaconUrl, supportEmail } from './buildSettings.json';
import { App } from './src/App';
import { createBeaconClient } from './src/services/beacon/createBeaconClient';
import { createBilling } from './src/services/billing/createBilling';
import { createFileSystem } from './src/services/device/createFileSystem';
import { createHaptics } from './src/services/device/createHaptics';
import { DatePicker } from './src/services/device/DatePicker';
import { OptionPicker } from './src/services/device/OptionPicker';
import { PanGestureView } from './src/services/device/PanGestureView';
import { readLocale } from './src/services/device/readLocale';
import { systemClock } from './src/services/device/systemClock';
import { createPushGateway } from './src/services/reminders/createPushGateway';
import { createWidget } from './src/services/widget/createWidget';

const beaconClient = createBeaconClient({ baseUrl: beaconUrl });

const services = {
  accessibilityInfo: AccessibilityInfo,
  appState: AppState,
  beaconClient,
  billing: createBilling({
    billingModule: NativeModules.LandfallBilling,
    billingEvents: new NativeEventEmitter(NativeModules.LandfallBilling),
    platform: Platform.OS,
  }),
  clock: systemClock,
  fileSystem: createFileSystem({ pickerModule, fileAccessModule }),
  generateId: generateUuid,
  haptics: createHaptics({ hapticModule }),
  keepAwake: { activate: activateKeepAwake, deactivate: deactivateKeepAwake },
  linking: Linking,
  locale: readLocale({ localizeModule }),
  pushGateway: createPushGateway({
    notificationModule,
    beaconClient,
    clock: systemClock,
    linking: Linking,
  }),
  sharing: Share,
  storage: createAsyncStorage('landfall'),
  supportEmail,
  widget: createWidget({ widgetModule: NativeModules.LandfallWidget, platform: Platform.OS }),
};

const nativeComponents = { DatePicker, LinearGradient, OptionPicker, PagerView, PanGestureView };

function PhoneRoot() {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <App services={services} nativeComponents={nativeComponents} />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

AppRegistry.registerComponent(appName, () => PhoneRoot);
