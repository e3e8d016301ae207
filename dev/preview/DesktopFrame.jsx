import { useRef, useState } from 'react';

import { COMMAND_GROUPS } from './desktopCommands';
import { FIXTURE_NAMES_BY_FEATURE } from './fixtureRegistry';
import { takeFixtureName } from './takeFixtureName';

function getAppUrl(fixtureName) {
  return fixtureName === null ? '/' : `/?fixture=${encodeURIComponent(fixtureName)}`;
}

function FixtureSelect({ onSelect }) {
  const { core, ...features } = FIXTURE_NAMES_BY_FEATURE;

  return (
    <select aria-label="Fixture" value="" onChange={event => onSelect(event.target.value)}>
      <option value="" disabled>
        Load a fixture
      </option>
      {Object.entries({ core, ...features }).map(([feature, names]) => (
        <optgroup key={feature} label={feature}>
          {names.map(name => (
            <option key={name}>{name}</option>
          ))}
        </optgroup>
      ))}
    </select>
  );
}

export function DesktopFrame() {
  const frameRef = useRef(null);
  const [initialUrl] = useState(() => getAppUrl(takeFixtureName()));
  const [statusText, setStatusText] = useState('Data and the clock persist in this browser.');

  function loadFixture(name) {
    frameRef.current.contentWindow.location.replace(getAppUrl(name));
    setStatusText(`Fixture: ${name}`);
  }

  async function runCommand(groupName, label) {
    try {
      await COMMAND_GROUPS[groupName][label](frameRef.current.contentWindow.previewControls);
      setStatusText(`${groupName}: ${label}`);
    } catch (error) {
      setStatusText(`“${label}” failed: ${error.message}`);
    }
  }

  return (
    <div className="desktop">
      <iframe ref={frameRef} title="Landfall" src={initialUrl} />
      <div className="controls">
        <h1>Landfall preview</h1>
        <fieldset>
          <legend>Replace the data</legend>
          <FixtureSelect onSelect={loadFixture} />
        </fieldset>
        {Object.entries(COMMAND_GROUPS).map(([groupName, commands]) => (
          <fieldset key={groupName}>
            <legend>{groupName}</legend>
            {Object.keys(commands).map(label => (
              <button key={label} onClick={() => runCommand(groupName, label)}>
                {label}
              </button>
            ))}
          </fieldset>
        ))}
        <output>{statusText}</output>
      </div>
    </div>
  );
}
