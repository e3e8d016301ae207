import { useAppStore } from '../../services/store/hooks/useAppStore';
import { useToast } from '../../shared/components/Toast';
import { useFormatters } from '../../shared/hooks/useFormatters';

/** Returns the actions that change the stored `times`, with their toasts. */
export function useReminderTimeActions(times) {
  const showToast = useToast();
  const { formatTime } = useFormatters();
  const addReminderTime = useAppStore(state => state.addReminderTime);
  const replaceReminderTime = useAppStore(state => state.replaceReminderTime);
  const removeReminderTime = useAppStore(state => state.removeReminderTime);

  return {
    /** Replaces `previousTime` with `time`, or adds `time` if `previousTime` is null. */
    async saveTime(previousTime, time) {
      if (time !== previousTime && times.includes(time)) {
        showToast({
          message: `You already have a check-in at ${formatTime(time)}.`,
          isError: true,
        });
      } else if (previousTime === null) {
        await addReminderTime(time);
      } else {
        await replaceReminderTime(previousTime, time);
      }
    },

    async removeTime(time) {
      const { ok } = await removeReminderTime(time);
      if (ok) {
        showToast({ message: 'Check-in deleted.', onUndo: () => addReminderTime(time) });
      }
    },
  };
}
