import { clampNumber, interpolateNumber } from '../../utils/numbers';

// Night, first light, dawn, sunrise, golden hour, early morning, morning.
const KEYFRAME_DAYS = [0, 4, 11, 30, 90, 200, 365];

/** One value per keyframe day. Headings are drawn on `zenith` and `upperSky`. */
const COLOR_KEYFRAMES = {
  zenith: ['#070A1C', '#090D28', '#0B1030', '#13174A', '#162460', '#14306E', '#143C84'],
  upperSky: ['#131740', '#211E58', '#40297A', '#5A3A92', '#4E55AA', '#3466B4', '#226FBA'],
  lowerSky: ['#2A2762', '#4E3176', '#A04C88', '#D9668E', '#E293A6', '#8FB4DE', '#62BDE6'],
  horizon: ['#4C3878', '#A85482', '#FF9A76', '#FFB878', '#FFD795', '#FFE9BD', '#DDF8E6'],
  cloud: ['#403C7A', '#70508E', '#DC84A6', '#FFB0AA', '#FFD2C0', '#FFF0E4', '#FFFFFF'],
  mountain: ['#22214F', '#352960', '#583878', '#6C448C', '#7064A8', '#567CB2', '#4488B4'],
  mountainLight: ['#383470', '#583E80', '#96588F', '#BC6C9E', '#CC96B6', '#A8B8D6', '#94D0DE'],
  hill: ['#191B45', '#262253', '#3B2D69', '#443879', '#3F5489', '#327A88', '#2C948A'],
  ground: ['#1D2050', '#242658', '#302D66', '#343E76', '#33687C', '#368C7C', '#3FA678'],
  groundShade: ['#0E1130', '#111438', '#171943', '#1A2350', '#1B3C5A', '#1C5E62', '#1F8068'],
  footpath: ['#24275C', '#2F2F68', '#433A7C', '#4F4C8C', '#6C80A0', '#8CB29C', '#C2CE9C'],
  forest: ['#1C3352', '#23305C', '#2B3562', '#273C68', '#22486C', '#195C68', '#126A68'],
  shrub: ['#1B4658', '#1F5264', '#24606F', '#236C76', '#1F7C78', '#1A7068', '#177C64'],
  foliage: ['#1E6B6C', '#238478', '#2BAC90', '#2FBC98', '#4ED0A0', '#74DCA0', '#98E8A0'],
  water: ['#2B2F6E', '#4A3F88', '#7A5AA6', '#9A72BC', '#8496D8', '#62B0E4', '#58C8F0'],
};

const NUMBER_KEYFRAMES = {
  starOpacity: [1, 1, 0.85, 0.6, 0.35, 0.15, 0],
  glowOpacity: [0, 0.3, 0.7, 0.75, 0.7, 0.55, 0.45],
  sunY: [150, 122, 90, 76, 60, 48, 38],
};

function interpolateColor(startColor, endColor, fraction) {
  const channels = [1, 3, 5].map(offset => {
    const parseChannel = color => parseInt(color.slice(offset, offset + 2), 16);
    const channel = interpolateNumber(parseChannel(startColor), parseChannel(endColor), fraction);
    return Math.round(channel).toString(16).padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

/** Returns every keyframed color and number at `dayCount`. It is constant after the last keyframe. */
export function getLighting(dayCount) {
  const index = KEYFRAME_DAYS.slice(0, -1).findLastIndex(day => day <= dayCount);
  const [startDay, endDay] = KEYFRAME_DAYS.slice(index);
  const fraction = clampNumber((dayCount - startDay) / (endDay - startDay), 0, 1);

  function interpolateEntries(keyframes, interpolate) {
    return Object.entries(keyframes).map(([name, values]) => [
      name,
      interpolate(values[index], values[index + 1], fraction),
    ]);
  }

  return Object.fromEntries([
    ...interpolateEntries(COLOR_KEYFRAMES, interpolateColor),
    ...interpolateEntries(NUMBER_KEYFRAMES, interpolateNumber),
  ]);
}
