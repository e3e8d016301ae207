import { GamesPage } from './GamesPage';
import { LevelMapPage } from './mindClear/LevelMapPage';
import { MindClearPage } from './mindClear/MindClearPage';
import { CourseListPage } from './tracing/CourseListPage';
import { TracingPage } from './tracing/TracingPage';

// A touch during a game must never start the stack's back gesture.
const PLAY_ROUTE_OPTIONS = { animation: 'fade', gestureEnabled: false };

export const GAME_ROUTES = [
  { name: 'Games', getComponent: () => GamesPage },
  { name: 'TracingCourses', getComponent: () => CourseListPage },
  { name: 'Tracing', getComponent: () => TracingPage, options: PLAY_ROUTE_OPTIONS },
  { name: 'MindClearLevels', getComponent: () => LevelMapPage },
  { name: 'MindClear', getComponent: () => MindClearPage, options: PLAY_ROUTE_OPTIONS },
];
