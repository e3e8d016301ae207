// `presentation: 'modal'` would cover the toast on iOS, so a modal page only changes its animation.
export const MODAL_ROUTE_OPTIONS = { animation: 'slide_from_bottom', animationDuration: 250 };

/** For a page that an accidental swipe must not close. */
export const FULL_SCREEN_ROUTE_OPTIONS = { animation: 'fade', gestureEnabled: false };
