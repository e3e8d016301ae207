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
    defaultDescription:
      'Trained advisers help you make a plan, get through a hard day or carry on after a slip.',
  },
  crisisLine: {
    label: 'In a crisis',
    defaultDescription:
      'If you feel overwhelmed or hopeless, or think about suicide, someone will listen.',
  },
};

const PRIMARY_APPEARANCE = {
  labelColor: 'textOnGradient',
  descriptionColor: 'textOnGradient',
  gradient: gradients.accent,
  buttonVariant: 'primary',
};

const SECONDARY_APPEARANCE = {
  labelColor: 'blue',
  descriptionColor: 'textSecondary',
  buttonVariant: 'secondary',
};

/** `kind` is 'quitline' or 'crisisLine'. */
export function HelplineCard({ kind, helpline, isPrimary }) {
  const { label, defaultDescription } = KINDS[kind];
  const { labelColor, descriptionColor, gradient, buttonVariant } = isPrimary
    ? PRIMARY_APPEARANCE
    : SECONDARY_APPEARANCE;
  const { name, description, phoneNumber, emergencyPhoneNumber, website, source } = helpline;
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
          {description ?? defaultDescription}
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
          variant={phoneNumber === undefined ? buttonVariant : 'secondary'}
          isCompact
          onPress={() => openUrl(website.url)}
        />
      )}
      {emergencyPhoneNumber !== undefined && (
        <CallButton
          phoneNumber={emergencyPhoneNumber}
          label={`Call ${emergencyPhoneNumber} (emergency)`}
          variant={website === undefined ? buttonVariant : 'secondary'}
          isCompact
        />
      )}
    </SourcedCard>
  );
}
