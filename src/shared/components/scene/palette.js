/** Illustration colors that do not follow the sky. */
export const PALETTE = {
  hull: '#EEF1FF',
  hullShade: '#A9B1DE',
  frame: '#8F98CC',
  recess: '#1A1C45',
  stripe: '#FF7A6B',
  lamp: '#FFD58A',
  sun: '#FFF6DF',
  trunk: '#0E5D5A',
  leaf: '#2FC9A0',
  leafLight: '#7CF5CF',
  blossom: '#FFC2D4',
};

const OFFLINE_COLORS = { hull: '#575E96', shade: '#3D4374' };
const STANDBY_COLORS = { hull: '#9AA2D4', shade: '#656DA6' };
const ONLINE_COLORS = { hull: '#E6EAFD', shade: '#9AA3D6' };

/** Returns the `hull` and `shade` colors of a module at `level`. */
export function getHullColors(level) {
  return [OFFLINE_COLORS, STANDBY_COLORS][level] ?? ONLINE_COLORS;
}
