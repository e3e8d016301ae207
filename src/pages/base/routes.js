import { BaseModulePage } from './BaseModulePage';
import { BasePage } from './BasePage';

export const BASE_ROUTES = [
  { name: 'Base', getComponent: () => BasePage },
  { name: 'BaseModule', getComponent: () => BaseModulePage },
];
