// Scene coordinates: the landscape spans y = 0 to LANDSCAPE_HEIGHT. The sky above y = 0 is the
// background of the page's heading, so nothing brighter than a star is drawn there.

export const SCENE_WIDTH = 390;
export const LANDSCAPE_HEIGHT = 230;
/** Exceeds the height of a heading at the largest font scale. The excess is cropped. */
export const SKY_HEIGHT = 600;
export const PLANET_POSITION = { x: 334, y: 31 };
