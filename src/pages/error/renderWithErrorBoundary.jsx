import { ErrorBoundary } from '../../shared/components/ErrorBoundary';
import { ErrorPage } from './ErrorPage';

/** A navigator's `screenLayout`. One boundary per page keeps navigation, and so SOS, working. */
export function renderWithErrorBoundary({ children }) {
  return <ErrorBoundary fallback={ErrorPage}>{children}</ErrorBoundary>;
}
