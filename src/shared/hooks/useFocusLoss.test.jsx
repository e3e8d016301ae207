import { act } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildProfile } from '../../../test/factories/profiles';
import { startDiagnosticRun } from '../../../test/flows/playDiagnostics';
import { queryButton } from '../../../test/support/queries';
import { renderApp } from '../../../test/support/renderApp';

test('the Android notification shade interrupts a diagnostic run', async () => {
  const app = await renderApp({ records: { profile: buildProfile() } });
  jest.replaceProperty(Platform, 'OS', 'android');
  await startDiagnosticRun();

  await act(async () => app.services.appState.emitBlur());

  expect(queryButton('Try again')).toBeOnTheScreen();
});
