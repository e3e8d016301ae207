import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Stethoscope from 'lucide-react-native/icons/stethoscope';

import { ListGroup } from '../../shared/components/ListGroup';
import { ListRow } from '../../shared/components/ListRow';
import { Notice } from '../../shared/components/Notice';
import { Screen } from '../../shared/components/Screen';
import { ScreenHeader } from '../../shared/components/ScreenHeader';
import { Section } from '../../shared/components/Section';
import { listSourceGroups } from '../../shared/content/sourceGroups';
import { useOpenUrl } from '../../shared/hooks/useOpenUrl';

export function SourcesPage() {
  const openUrl = useOpenUrl();

  return (
    <Screen header={<ScreenHeader title="Sources" />}>
      <Notice
        icon={Stethoscope}
        title="Landfall is not medical advice"
        message="These sources describe what tends to happen, and your experience may differ. For advice about your own health, ask a doctor or pharmacist."
      />
      {listSourceGroups().map(({ title, sources }) => (
        <Section key={title} title={title}>
          <ListGroup>
            {sources.map(({ name, url, description }) => (
              <ListRow
                key={url}
                role="link"
                title={name}
                description={description}
                trailingIcon={ArrowUpRight}
                onPress={() => openUrl(url)}
              />
            ))}
          </ListGroup>
        </Section>
      ))}
    </Screen>
  );
}
