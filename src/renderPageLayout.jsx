import { LoadGate } from './pages/common/LoadGate';
import { ErrorPage } from './pages/error/ErrorPage';
import { ErrorBoundary } from './shared/components/ErrorBoundary';

// These read no old craving or win, so they can render from the partial records.
const UNGATED_ROUTE_NAMES = ['Tabs', 'Home', 'Sos', 'SosMission', 'Helplines'];

/** A navigator's `screenLayout`. One error boundary per page keeps navigation, and so SOS, working. */
export function renderPageLayout({ route, children }) {
  const page = <ErrorBoundary fallback={ErrorPage}>{children}</ErrorBoundary>;
  return UNGATED_ROUTE_NAMES.includes(route.name) ? page : <LoadGate>{page}</LoadGate>;
}
