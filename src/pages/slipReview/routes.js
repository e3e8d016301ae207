import { MODAL_ROUTE_OPTIONS } from '../common/routeOptions';
import { SlipReviewPage } from './SlipReviewPage';

export const SLIP_REVIEW_ROUTES = [
  { name: 'SlipReview', getComponent: () => SlipReviewPage, options: MODAL_ROUTE_OPTIONS },
];
