import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../../src/shared/utils/calendar';
import { buildPurchase } from '../../test/factories/premium';

/** Commands by group and label. Each receives the result of createPreviewControls. */
export const COMMAND_GROUPS = {
  'Advance the clock': {
    '1 minute': controls => controls.advanceClock(MS_PER_MINUTE),
    '1 hour': controls => controls.advanceClock(MS_PER_HOUR),
    '1 day': controls => controls.advanceClock(MS_PER_DAY),
    '30 days': controls => controls.advanceClock(30 * MS_PER_DAY),
  },
  Widget: {
    'Tap SOS': controls => controls.services.linking.receiveUrl('landfall://sos?source=widget'),
  },
  'Beacon and app store': {
    'Go offline': controls => controls.setOnline(false),
    'Go online': controls => controls.setOnline(true),
  },
  Subscription: {
    Activate: controls => controls.setPurchases([buildPurchase()]),
    'Make pending': controls => controls.setPurchases([buildPurchase({ state: 'pending' })]),
    Expire: controls => controls.setPurchases([]),
  },
  Notifications: {
    Allow: controls => controls.setNotificationPermission('granted'),
    Deny: controls => controls.setNotificationPermission('denied'),
  },
  Storage: {
    'Fail writes': controls => controls.failWrites(),
    'Allow writes': controls => controls.services.storage.clearFailures(),
    'Download a backup': controls => controls.downloadBackup(),
    'Corrupt a value': controls => controls.overwriteStoredValue('settings', '{'),
    'Store a newer version': controls =>
      controls.overwriteStoredValue('settings', '{"version":999}'),
  },
};
