import { CommonActions } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { isSessionResumable } from '../../shared/domain/sos/sosSessions';
import { useServices } from '../../shared/hooks/useServices';
import { OutcomeScreen } from './OutcomeScreen';
import { StepScreen } from './StepScreen';
import { useSosSession } from './useSosSession';
import { useStepTimeline } from './useStepTimeline';

/** Replaces the mission and the tiles beneath it with `route`, so that going back leaves SOS. */
function replaceSosRoutes(navigation, route) {
  navigation.dispatch(state => {
    const retainedRoutes = state.routes.filter(({ name }) => !['Sos', 'SosMission'].includes(name));
    return CommonActions.reset({
      ...state,
      routes: [...retainedRoutes, route],
      index: retainedRoutes.length,
    });
  });
}

/**
 * Params: `source`; `protocolId`, without which the default protocol starts; and `linkId`, which
 * differs for each opened link. A link replaces a mission that is no longer resumable.
 */
export function SosMissionPage({ navigation, route }) {
  const { session, protocol, updateSession, saveOutcome } = useSosSession(route.params);
  const { currentStep, skipStep } = useStepTimeline(protocol.steps, session.startedAt);
  const { clock } = useServices();
  const { source, linkId } = route.params;

  const replaceStaleMission = useEffectEvent(() => {
    if (!isSessionResumable({ session, protocol }, clock.getTimestamp())) {
      navigation.replace('SosMission', { source });
    }
  });
  useEffect(() => {
    replaceStaleMission();
  }, [linkId]);

  async function submitOutcome(outcome) {
    const { ok, slipEntryId } = await saveOutcome(outcome);
    if (ok && navigation.isFocused()) {
      replaceSosRoutes(
        navigation,
        slipEntryId === null
          ? { name: 'SosResult', params: { sessionId: session.id } }
          : { name: 'SlipReview', params: { entryId: slipEntryId } },
      );
    }
  }

  // If the stack has no 'Sos' route, popTo replaces this page with one.
  const openProtocolList = () => navigation.popTo('Sos');

  if (currentStep === null) {
    return (
      <OutcomeScreen
        title={protocol.title}
        session={session}
        onChange={updateSession}
        onSubmit={submitOutcome}
        onOpenProtocolList={openProtocolList}
      />
    );
  }
  return (
    <StepScreen
      protocol={protocol}
      step={currentStep}
      isAutoSelected={protocol.id !== route.params.protocolId}
      rating={session.before}
      onRate={before => updateSession({ before })}
      onSkip={skipStep}
      onOpenProtocolList={openProtocolList}
    />
  );
}
