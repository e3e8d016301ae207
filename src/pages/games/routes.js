import { FULL_SCREEN_ROUTE_OPTIONS } from '../common/routeOptions';
import { GamesPage } from './GamesPage';
import { LevelMapPage } from './mindClear/LevelMapPage';
import { MindClearPage } from './mindClear/MindClearPage';
import { CourseListPage } from './tracing/CourseListPage';
import { TracingPage } from './tracing/TracingPage';

export const GAME_ROUTES = [
  { name: 'Games', getComponent: () => GamesPage },
  { name: 'TracingCourses', getComponent: () => CourseListPage },
  { name: 'Tracing', getComponent: () => TracingPage, options: FULL_SCREEN_ROUTE_OPTIONS },
  { name: 'MindClearLevels', getComponent: () => LevelMapPage },
  { name: 'MindClear', getComponent: () => MindClearPage, options: FULL_SCREEN_ROUTE_OPTIONS },
];
