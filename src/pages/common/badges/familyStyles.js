import {
  buildArchesPath,
  buildCirclesPath,
  buildRectanglesPath,
} from '../../../shared/components/svg/pathData';
import { colors } from '../../../shared/theme';
import { buildPolygonPath, buildRosettePath } from './emblemPaths';

/** By family ID. An `outline` is path data that extends about 40 units from the origin. */
export const FAMILY_STYLES = {
  days: {
    color: colors.primary,
    shadeColor: '#1D5F8F',
    outline: buildPolygonPath({ vertexCount: 6, radii: [42], cornerSize: 6 }),
  },
  missions: {
    color: colors.violet,
    shadeColor: '#4A32A8',
    outline:
      'M0 -40Q15 -32 31 -32Q35 -32 35 -28V2Q35 28 0 42Q-35 28 -35 2V-28Q-35 -32 -31 -32Q-15 -32 0 -40z',
  },
  sos: {
    color: colors.rose,
    shadeColor: '#8C2A66',
    outline: buildCirclesPath([[0, 0, 38]]),
  },
  savings: {
    color: colors.amber,
    shadeColor: '#9A4F2A',
    outline: buildRosettePath({ lobeCount: 16, radius: 36.5, lobeRadius: 9 }),
  },
  log: {
    color: colors.blue,
    shadeColor: '#2A46A6',
    outline: buildRectanglesPath([[-35, -35, 70, 70, 17]]),
  },
  wins: {
    color: '#FDF08A',
    shadeColor: '#94701C',
    outline: buildPolygonPath({ vertexCount: 16, radii: [44, 33.5], cornerSize: 3 }),
  },
  triggers: {
    color: '#FFAA7A',
    shadeColor: '#9C3440',
    outline: buildPolygonPath({ vertexCount: 4, radii: [47], cornerSize: 13 }),
  },
  plans: {
    color: '#A5B4FC',
    shadeColor: '#353BA8',
    outline: buildPolygonPath({ vertexCount: 5, radii: [43], cornerSize: 8 }),
  },
  taper: {
    color: '#BAE6FD',
    shadeColor: '#34659C',
    outline: 'M0 43Q-6 43 -14 34Q-38 8 -38 -16Q-38 -36 0 -36Q38 -36 38 -16Q38 8 14 34Q6 43 0 43z',
  },
  chapters: {
    color: '#F0ABFC',
    shadeColor: '#722A9E',
    outline:
      'M-25 -37H25Q33 -37 33 -29V36Q33 42 27 40L0 32L-27 40Q-33 42 -33 36V-29Q-33 -37 -25 -37z',
  },
  reflections: {
    color: '#86EFAC',
    shadeColor: '#176B5C',
    outline: 'M-4 -35H30Q35 -35 35 -30V4A31 31 0 0 1 4 35H-30Q-35 35 -35 30V-4A31 31 0 0 1 -4 -35z',
  },
  diagnostics: {
    color: '#67E8F9',
    shadeColor: '#15608A',
    outline: buildPolygonPath({ vertexCount: 8, radii: [40], cornerSize: 3, rotation: 1 / 16 }),
  },
  mindClear: {
    color: colors.lime,
    shadeColor: '#34702E',
    outline: buildRosettePath({ lobeCount: 4, radius: 32, lobeRadius: 23.2 }),
  },
  tracing: {
    color: '#E2E8FF',
    shadeColor: '#525C96',
    outline: buildPolygonPath({ vertexCount: 12, radii: [46, 32], cornerSize: 5 }),
  },
  beacon: {
    color: '#F9A8D4',
    shadeColor: '#8A2F86',
    outline: buildArchesPath([[0, 35, 34, 40]]),
  },
};
