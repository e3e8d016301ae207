import { MissionPage } from './MissionPage';

export const MISSION_ROUTES = [
  // `getId` gives each mission its own page, so that a form never carries over to another day.
  { name: 'Mission', getComponent: () => MissionPage, getId: ({ params }) => String(params.day) },
];
