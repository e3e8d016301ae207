import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Compass from 'lucide-react-native/icons/compass';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Phone from 'lucide-react-native/icons/phone';
import Pill from 'lucide-react-native/icons/pill';
import Stethoscope from 'lucide-react-native/icons/stethoscope';

import { IconHeading } from '../../shared/components/IconHeading';
import { ListGroup } from '../../shared/components/ListGroup';
import { ListRow } from '../../shared/components/ListRow';
import { Notice } from '../../shared/components/Notice';
import { PageHeading } from '../../shared/components/PageHeading';
import { Screen } from '../../shared/components/Screen';
import { ScreenHeader } from '../../shared/components/ScreenHeader';
import { Stack } from '../../shared/components/Stack';
import { listSourceGroups } from '../../shared/content/sourceGroups';
import { useOpenUrl } from '../../shared/hooks/useOpenUrl';
import { SourcesIllustration } from './illustrations';

const GROUP_ICONS = {
  recovery: { icon: HeartPulse, color: 'rose' },
  missions: { icon: Compass, color: 'violet' },
  safety: { icon: Pill, color: 'amber' },
  helplines: { icon: Phone, color: 'blue' },
};

function SourceGroup({ group }) {
  const openUrl = useOpenUrl();

  return (
    <Stack>
      <IconHeading title={group.title} {...GROUP_ICONS[group.id]} />
      <ListGroup>
        {group.sources.map(({ topic, name, url }) => (
          <ListRow
            key={url}
            role="link"
            title={topic}
            description={name}
            trailingIcon={ArrowUpRight}
            onPress={() => openUrl(url)}
          />
        ))}
      </ListGroup>
    </Stack>
  );
}

export function SourcesPage() {
  return (
    <Screen glow="violet" header={<ScreenHeader title="Sources" />}>
      <Stack gap="xl">
        <PageHeading title="Where the facts come from" action={<SourcesIllustration />} />
        {listSourceGroups().map(group => (
          <SourceGroup key={group.id} group={group} />
        ))}
        <Notice
          icon={Stethoscope}
          title="Landfall is not medical advice"
          message="These sources describe what tends to happen, and your experience may differ. For advice about your own health, ask a doctor or pharmacist."
        />
      </Stack>
    </Screen>
  );
}
