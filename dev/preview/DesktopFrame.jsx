import { useRef, useState } from 'react';

import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../../src/shared/domain/calendar';
import { FIXTURES } from './fixtureRegistry';
import { takeFixtureName } from './takeFixtureName';

// Each command receives the result of createPreviewControls from the iframe.
const COMMAND_GROUPS = {
  'Advance the clock': {
    '1 minute': controls => controls.advanceClock(MS_PER_MINUTE),
    '1 hour': controls => controls.advanceClock(MS_PER_HOUR),
    '1 day': controls => controls.advanceClock(MS_PER_DAY),
    '30 days': controls => controls.advanceClock(30 * MS_PER_DAY),
  },
  Widget: {
    'Tap SOS': controls => controls.services.linking.receiveUrl('landfall://sos?source=widget'),
  },
  Beacon: {
    'Go offline': controls => controls.services.beaconClient.setOnline(false),
    'Go online': controls => controls.services.beaconClient.setOnline(true),
  },
  Notifications: {
    Allow: controls => controls.setNotificationPermission('granted'),
    Deny: controls => controls.setNotificationPermission('denied'),
  },
  Storage: {
    'Fail writes': controls => controls.services.storage.failWrites(),
    'Allow writes': controls => controls.services.storage.clearFailures(),
    'Download a backup': controls => controls.downloadBackup(),
    'Corrupt a value': controls => controls.overwriteStoredValue('settings', '{'),
    'Store a newer version': controls =>
      controls.overwriteStoredValue('settings', '{"version":999}'),
  },
};

function getAppUrl(fixtureName) {
  return fixtureName === null ? '/' : `/?fixture=${encodeURIComponent(fixtureName)}`;
}

export function DesktopFrame() {
  const frameRef = useRef(null);
  const [initialUrl] = useState(() => getAppUrl(takeFixtureName()));

  function loadFixture(event) {
    frameRef.current.contentWindow.location.replace(getAppUrl(event.target.value));
  }

  return (
    <div className="desktop">
      <iframe ref={frameRef} title="Landfall" src={initialUrl} />
      <div className="controls">
        <h1>Landfall preview</h1>
        <fieldset>
          <legend>Replace the data</legend>
          <select aria-label="Fixture" value="" onChange={loadFixture}>
            <option value="" disabled>
              Load a fixture
            </option>
            {Object.keys(FIXTURES)
              .sort()
              .map(name => (
                <option key={name}>{name}</option>
              ))}
          </select>
        </fieldset>
        {Object.entries(COMMAND_GROUPS).map(([groupName, commands]) => (
          <fieldset key={groupName}>
            <legend>{groupName}</legend>
            {Object.entries(commands).map(([label, runCommand]) => (
              <button
                key={label}
                onClick={() => runCommand(frameRef.current.contentWindow.previewControls)}
              >
                {label}
              </button>
            ))}
          </fieldset>
        ))}
      </div>
    </div>
  );
}
