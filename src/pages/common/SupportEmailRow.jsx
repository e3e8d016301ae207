import Mail from 'lucide-react-native/icons/mail';

import { ListRow } from '../../shared/components/ListRow';
import { useOpenUrl } from '../../shared/hooks/useOpenUrl';

export function SupportEmailRow({ supportEmail }) {
  const openUrl = useOpenUrl();

  return (
    <ListRow
      role="link"
      icon={Mail}
      title="Contact support"
      description={supportEmail}
      onPress={() =>
        openUrl(`mailto:${supportEmail}`, `No mail app found. Write to ${supportEmail}.`)
      }
    />
  );
}
