import { GamesPage } from './GamesPage';

export const GAME_ROUTES = [{ name: 'Games', getComponent: () => GamesPage }];
