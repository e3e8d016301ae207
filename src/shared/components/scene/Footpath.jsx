import { Path } from 'react-native-svg';

const FOOTPATH_PATH =
  'M192 150h10q1 14 6 22t24 8q40 2 76 14q2 4-12 4q-28-11-65-12t-34-4q-12 4-36 4t-60 8l-6-4q36-8 64-10t28-8 5-22z';

/** Joins the dome's door to the two modules of the front row. */
export function Footpath({ color }) {
  return <Path d={FOOTPATH_PATH} fill={color} stroke={color} strokeLinejoin="round" />;
}
