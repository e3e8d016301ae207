import BookOpen from 'lucide-react-native/icons/book-open';
import FileText from 'lucide-react-native/icons/file-text';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import packageConfig from '../../../../package.json';
import { ListGroup } from '../../../shared/components/ListGroup';
import { ListRow } from '../../../shared/components/ListRow';
import { Section } from '../../../shared/components/Section';
import { useServices } from '../../../shared/hooks/useServices';
import { SupportEmailRow } from '../../common/SupportEmailRow';
import { RouteRow } from '../RouteRow';

export function AboutSection() {
  const { supportEmail } = useServices();

  return (
    <Section title="About">
      <ListGroup>
        <RouteRow icon={BookOpen} iconColor="violet" title="Sources" routeName="Sources" />
        <RouteRow icon={ShieldCheck} title="Privacy" routeName="Privacy" />
        <RouteRow icon={FileText} iconColor="blue" title="Terms" routeName="Terms" />
        {supportEmail !== null && <SupportEmailRow supportEmail={supportEmail} />}
        <ListRow
          icon={Info}
          iconColor="textSecondary"
          title="Version"
          value={packageConfig.version}
        />
      </ListGroup>
    </Section>
  );
}
