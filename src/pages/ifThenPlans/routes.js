import { MODAL_ROUTE_OPTIONS } from '../common/routeOptions';
import { IfThenPlanEditorPage } from './IfThenPlanEditorPage';
import { IfThenPlansPage } from './IfThenPlansPage';

export const IF_THEN_PLAN_ROUTES = [
  { name: 'IfThenPlans', getComponent: () => IfThenPlansPage },
  {
    name: 'IfThenPlanEditor',
    getComponent: () => IfThenPlanEditorPage,
    initialParams: { triggerId: null },
    options: MODAL_ROUTE_OPTIONS,
  },
];
