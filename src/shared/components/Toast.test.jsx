import { act, renderHook, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { advanceTimers } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';
import { ToastProvider, useToast } from './Toast';

const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

function Providers({ children }) {
  return (
    <SafeAreaInsetsContext value={INSETS}>
      <ToastProvider>{children}</ToastProvider>
    </SafeAreaInsetsContext>
  );
}

/** Shows `toast` and returns `showToast`. */
async function renderToast(toast) {
  const { result } = await renderHook(useToast, { wrapper: Providers });
  await act(async () => result.current(toast));
  return result.current;
}

function renderUndoToast(onAction = jest.fn()) {
  return renderToast({ message: 'Deleted.', onUndo });
}

test('hides a message after 4 seconds', async () => {
  await renderToast({ message: 'Saved.' });

  await advanceTimers(4000);

  expect(screen.queryByRole('alert')).toBeNull();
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

test('calls onAction when the action is pressed', async () => {
  const onAction = jest.fn();
  await renderUndoToast(onAction);

  await pressButton('Undo');

  expect(onAction).toHaveBeenCalledTimes(1);
});

test('hides the toast when the action is pressed', async () => {
  await renderUndoToast();

  await pressButton('Undo');

  expect(screen.queryByRole('alert')).toBeNull();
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
