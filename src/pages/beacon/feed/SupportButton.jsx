import { useAppStore } from '../../../services/store/hooks/useAppStore';
import { useToast } from '../../../shared/components/Toast';
import { Touchable } from '../../../shared/components/Touchable';
import { addViewerSupport } from '../../../shared/domain/beacon/beacon';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { useHaptics } from '../../../shared/hooks/useHaptics';
import { describeFailure } from '../failureTexts';
import { SupportCount } from './SupportCount';

/** Shows the support optimistically while its request runs. Support cannot be withdrawn. */
export function SupportButton({ signal }) {
  const supportSignal = useAppStore(state => state.supportSignal);
  const formatters = useFormatters();
  const playHaptic = useHaptics();
  const showToast = useToast();

  const [handlePress, isSending] = useAsyncAction(async () => {
    if (signal.hasViewerSupported) {
      return;
    }
    playHaptic('selection');
    const result = await supportSignal(signal.id);
    if (!result.ok) {
      showToast({ message: describeFailure(result, formatters), isError: true });
    }
  });

  const { hasViewerSupported, supportCount } = isSending ? addViewerSupport(signal) : signal;
  const countText = formatters.formatNumber(supportCount);

  return (
    <Touchable
      aria-label={`${hasViewerSupported ? 'Support sent' : 'Send support'}, ${countText} so far`}
      onPress={handlePress}
    >
      <SupportCount count={supportCount} isFilled={hasViewerSupported} />
    </Touchable>
  );
}
