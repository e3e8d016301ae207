import Globe from 'lucide-react-native/icons/globe';

import { Button } from '../../shared/components/Button';
import { Stack } from '../../shared/components/Stack';
import { Text } from '../../shared/components/Text';
import { useOpenUrl } from '../../shared/hooks/useOpenUrl';
import { gradients } from '../../shared/theme';
import { CallButton } from './CallButton';
import { SourcedCard } from './SourcedCard';

const KINDS = {
  quitline: {
    label: 'Help with quitting',
    labelColor: 'textOnGradient',
    defaultDescription:
      'Trained advisers help you make a plan, get through a hard day or carry on after a slip.',
    descriptionColor: 'textOnGradient',
    gradient: gradients.accent,
    buttonVariant: 'primary',
  },
  crisisLine: {
    label: 'In a crisis',
    labelColor: 'blue',
    defaultDescription:
      'If you feel overwhelmed or hopeless, or think about suicide, someone will listen.',
    descriptionColor: 'textSecondary',
    buttonVariant: 'secondary',
  },
};

/** `kind` is 'quitline' or 'crisisLine'. */
export function HelplineCard({ kind, helpline }) {
  const { label, labelColor, defaultDescription, descriptionColor, gradient, buttonVariant } =
    KINDS[kind];
  const { name, description = defaultDescription, phoneNumber, website, source } = helpline;
  const openUrl = useOpenUrl();

  return (
    <SourcedCard source={source} gradient={gradient}>
      <Stack gap="xs">
        <Text variant="label" color={labelColor}>
          {label}
        </Text>
        <Text role="heading" variant="headline">
          {name}
        </Text>
        <Text variant="caption" color={descriptionColor}>
          {description}
        </Text>
      </Stack>
      {phoneNumber !== undefined && (
        <CallButton phoneNumber={phoneNumber} variant={buttonVariant} isCompact />
      )}
      {website !== undefined && (
        <Button
          role="link"
          label={`Open ${website.name}`}
          icon={Globe}
          variant={buttonVariant}
          isCompact
          onPress={() => openUrl(website.url)}
        />
      )}
    </SourcedCard>
  );
}
