import Heart from 'lucide-react-native/icons/heart';

import { useAppStore } from '../../../services/store/hooks/useAppStore';
import { Chip } from '../../../shared/components/Chip';
import { Row } from '../../../shared/components/Stack';
import { useToast } from '../../../shared/components/Toast';
import { addViewerSupport } from '../../../shared/domain/beacon/beacon';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { useHaptics } from '../../../shared/hooks/useHaptics';
import { describeFailure } from '../failureTexts';

function FilledHeart({ size, color }) {
  return <Heart size={size} color={color} fill={color} />;
}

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
    <Row>
      <Chip
        role="button"
        aria-label={`${hasViewerSupported ? 'Support sent' : 'Send support'}, ${countText} so far`}
        icon={hasViewerSupported ? FilledHeart : Heart}
        label={supportCount > 0 ? countText : 'Send support'}
        isSelected={hasViewerSupported}
        onPress={handlePress}
      />
    </Row>
  );
}
