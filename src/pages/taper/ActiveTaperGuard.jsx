import { useActiveTaper } from '../../services/store/hooks/useActiveTaper';
import { HomeRedirect } from '../common/HomeRedirect';

/** Renders `renderPage(taper)` during a taper, and returns to the home page once it has ended. */
export function ActiveTaperGuard({ renderPage }) {
  const taper = useActiveTaper();
  return taper === null ? <HomeRedirect /> : renderPage(taper);
}
