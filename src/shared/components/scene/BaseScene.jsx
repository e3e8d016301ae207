import { memo } from 'react';

import { listBaseModules } from '../../domain/baseModules';
import { Lander } from '../svg/Lander';
import { RingedPlanet } from '../svg/RingedPlanet';
import { Footpath } from './Footpath';
import { Foreground } from './Foreground';
import { Inhabitants } from './Inhabitants';
import { Lake } from './Lake';
import { getLighting } from './lighting';
import { Mountains } from './Mountains';
import { Outpost } from './Outpost';
import { SceneFrame } from './SceneFrame';
import { PLANET_POSITION } from './sceneLayout';
import { Sky } from './Sky';
import { Town } from './Town';
import { Valley } from './Valley';
import { Vegetation } from './Vegetation';

const BaseDrawing = memo(function BaseDrawing({ dayCount }) {
  const lighting = getLighting(dayCount);
  return (
    <>
      <Sky lighting={lighting} />
      <RingedPlanet {...PLANET_POSITION} shadowColor={lighting.upperSky} />
      <Mountains lighting={lighting} />
      <Town dayCount={dayCount} lighting={lighting} />
      <Valley lighting={lighting} />
      <Footpath color={lighting.footpath} />
      <Lake dayCount={dayCount} lighting={lighting} />
      <Vegetation dayCount={dayCount} lighting={lighting} />
      <Lander x={356} y={152} scale={0.8} />
      <Outpost dayCount={dayCount} />
      <Inhabitants dayCount={dayCount} lighting={lighting} />
      <Foreground />
    </>
  );
});

function describeBase(dayCount) {
  const levels = listBaseModules(dayCount).map(
    ({ name, level, unlockDays }) => `${name} level ${level} of ${unlockDays.length}`,
  );
  return `Your base: ${levels.join(', ')}.`;
}

/** The base after `dayCount` clean days, with `children` on its sky and `overlay` on its land. */
export function BaseScene({ dayCount, overlay, children }) {
  return (
    <SceneFrame
      drawing={<BaseDrawing dayCount={dayCount} />}
      label={describeBase(dayCount)}
      skyColor={getLighting(dayCount).zenith}
      overlay={overlay}
    >
      {children}
    </SceneFrame>
  );
}
