import Phone from 'lucide-react-native/icons/phone';

import { Button } from '../../shared/components/Button';
import { useOpenUrl } from '../../shared/hooks/useOpenUrl';

/** Opens the dialer with `phoneNumber`; the system asks before it places the call. */
export function CallButton({ phoneNumber, ...buttonProps }) {
  const openUrl = useOpenUrl();

  function openDialer() {
    return openUrl(
      `tel:${phoneNumber.replace(/\D/g, '')}`,
      `The call didn’t start. You can dial ${phoneNumber} from any phone.`,
    );
  }

  return (
    <Button label={`Call ${phoneNumber}`} icon={Phone} onPress={openDialer} {...buttonProps} />
  );
}
