import { ANDROID_WIDGET_GUIDES, IOS_WIDGET_GUIDES } from '../../shared/content/widgetGuides';

const FEATURES_BY_PLATFORM = {
  ios: { hasLockScreenWidgets: true, isResizable: false, guides: IOS_WIDGET_GUIDES },
  android: { hasLockScreenWidgets: false, isResizable: true, guides: ANDROID_WIDGET_GUIDES },
};

/** Adapts the LandfallWidget native module, which stores the snapshot and reloads the widgets. */
export function createWidget({ widgetModule, platform }) {
  return {
    ...FEATURES_BY_PLATFORM[platform],
    setSnapshot: snapshot => widgetModule.setSnapshot(JSON.stringify(snapshot)),
  };
}
