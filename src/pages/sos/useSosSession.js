import { useNavigation } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';

import { StoreContext, useAppStore } from '../../services/store/hooks/useAppStore';
import { selectProtocolCatalog, selectSosSessions } from '../../services/store/slices/sosSlice';
import {
  chooseDefaultProtocol,
  countRecentTriggers,
} from '../../shared/domain/sos/protocolSelection';
import { createSosSession, findResumableSession } from '../../shared/domain/sos/sosSessions';
import { useServices } from '../../shared/hooks/useServices';

/** Returns the session that a link resumes, or a new one. */
function getInitialSession({ state, services, protocolId, source, linkId }) {
  const now = services.clock.getTimestamp();
  const catalog = selectProtocolCatalog(state);
  const { protocols } = catalog;
  const resumableSession = findResumableSession(
    { sosSessions: selectSosSessions(state), protocols },
    now,
  );
  if (linkId !== undefined && resumableSession !== undefined) {
    return resumableSession;
  }
  const protocol =
    protocols.find(({ id }) => id === protocolId) ??
    chooseDefaultProtocol(catalog, countRecentTriggers(state.records, now));
  return createSosSession({ id: services.generateId(), protocolId: protocol.id, source }, now);
}

/**
 * Starts one session on mount and ends it as abandoned if the page is removed without an outcome.
 * The session is component state, so the page never waits for storage.
 */
export function useSosSession({ protocolId, source, linkId }) {
  const navigation = useNavigation();
  const services = useServices();
  const store = useContext(StoreContext);
  const { protocols } = useAppStore(selectProtocolCatalog);
  const startSosSession = useAppStore(state => state.startSosSession);
  const endSosSession = useAppStore(state => state.endSosSession);
  const [initialSession] = useState(() =>
    getInitialSession({ state: store.getState(), services, protocolId, source, linkId }),
  );
  const [session, setSession] = useState(initialSession);
  // The catalog changes with the profile, which a failed load removes.
  const [protocol] = useState(() => protocols.find(({ id }) => id === session.protocolId));

  useEffect(() => {
    startSosSession(initialSession);
  }, [initialSession, startSosSession]);

  useEffect(
    () => navigation.addListener('beforeRemove', () => endSosSession(session)),
    [navigation, endSosSession, session],
  );

  return {
    session,
    protocol,
    updateSession: changes => setSession(current => ({ ...current, ...changes })),
    saveOutcome: outcome => endSosSession({ ...session, outcome }),
  };
}
