import { act, render, renderHook, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { createFakeAccessibilityInfo } from '../../../test/fakes/createFakeAccessibilityInfo';
import { advanceTimers } from '../../../test/support/timers';
import { pressButton } from '../../../test/support/userActions';
import { ServicesContext } from '../hooks/useServices';
import { Button } from './Button';
import { OverlayLayoutProvider } from './OverlayLayout';
import { ToastOutlet, ToastProvider, useToast } from './Toast';

function createWrapper(accessibilitySettings) {
  const services = { accessibilityInfo: createFakeAccessibilityInfo(accessibilitySettings) };
  return ({ children }) => (
    <ServicesContext value={services}>
      <OverlayLayoutProvider>
        <ToastProvider>{children}</ToastProvider>
      </OverlayLayoutProvider>
    </ServicesContext>
  );
}

/** Shows `toast` and returns `showToast`. */
async function renderToast(toast, accessibilitySettings) {
  const wrapper = createWrapper(accessibilitySettings);
  const { result } = await renderHook(useToast, { wrapper });
  await act(async () => result.current(toast));
  return result.current;
}

function renderUndoToast(onUndo = jest.fn()) {
  return renderToast({ message: 'Deleted.', onUndo });
}

test('hides a message after 4 seconds', async () => {
  await renderToast({ message: 'Saved.' });

  await advanceTimers(4000);

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test.each([
  { elapsedMs: 7999, expectedCount: 1 },
  { elapsedMs: 8000, expectedCount: 0 },
])(
  'shows $expectedCount action buttons after $elapsedMs ms',
  async ({ elapsedMs, expectedCount }) => {
    await renderUndoToast();

    await advanceTimers(elapsedMs);

    expect(screen.queryAllByRole('button', { name: 'Undo' })).toHaveLength(expectedCount);
  },
);

test('calls onUndo when the action is pressed', async () => {
  const onUndo = jest.fn();
  await renderUndoToast(onUndo);

  await pressButton('Undo');

  expect(onUndo).toHaveBeenCalledTimes(1);
});

test('hides the toast when the action is pressed', async () => {
  await renderUndoToast();

  await pressButton('Undo');

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('restarts the timeout for a toast that replaces another', async () => {
  const showToast = await renderToast({ message: 'First.' });
  await advanceTimers(3000);

  await act(async () => showToast({ message: 'Second.' }));
  await advanceTimers(3000);

  expect(screen.getByRole('alert')).toHaveTextContent('Second.');
});

test('offers a failed action again after its error message', async () => {
  const showToast = await renderUndoToast(async () => ({ ok: false }));
  await pressButton('Undo');

  await act(async () => showToast({ message: 'Couldn’t save.', isError: true }));
  await advanceTimers(4000);

  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});

test('dismisses the keyboard when a toast appears', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await renderToast({ message: 'Saved.' });

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test.each([{ isScreenReaderEnabled: true }, { minimumTimeoutMs: 30_000 }])(
  'keeps Undo for 30 seconds with %o',
  async accessibilitySettings => {
    await renderToast({ message: 'Deleted.', onUndo: jest.fn() }, accessibilitySettings);

    await advanceTimers(29_999);

    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  },
);

test('queues an announcement that mentions Undo', async () => {
  await renderUndoToast();

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    'Deleted. Undo is available.',
    { queue: true },
  );
});

function ToastButton({ toast }) {
  const showToast = useToast();
  return <Button label="Show" onPress={() => showToast(toast)} />;
}

test.each([
  { toast: { message: 'Saved.' }, expectedCount: 0 },
  { toast: { message: 'Failed.', isError: true }, expectedCount: 1 },
  { toast: { message: 'Deleted.', onUndo: jest.fn() }, expectedCount: 1 },
])(
  'shows $toast.message $expectedCount times after another outlet mounts',
  async ({ toast, expectedCount }) => {
    await render(<ToastButton toast={toast} />, { wrapper: createWrapper() });
    await pressButton('Show');

    await screen.rerender(<ToastOutlet bottom={0} />);

    expect(screen.queryAllByRole('alert')).toHaveLength(expectedCount);
  },
);
