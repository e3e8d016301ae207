import Baby from 'lucide-react-native/icons/baby';
import CigaretteOff from 'lucide-react-native/icons/cigarette-off';
import Pill from 'lucide-react-native/icons/pill';
import PillBottle from 'lucide-react-native/icons/pill-bottle';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { IconHeading } from '../../shared/components/IconHeading';
import { Stack } from '../../shared/components/Stack';
import { Text } from '../../shared/components/Text';
import { CallButton } from './CallButton';
import { SourcedCard } from './SourcedCard';

const ICONS = {
  baby: Baby,
  'cigarette-off': CigaretteOff,
  pill: Pill,
  'pill-bottle': PillBottle,
  'triangle-alert': TriangleAlert,
};

/** `poisonPhoneNumber` is undefined for a country without a sourced one. */
export function SafetyNoteCard({ note, poisonPhoneNumber }) {
  return (
    <SourcedCard source={note.source}>
      <IconHeading title={note.title} icon={ICONS[note.iconName]} color={note.color} />
      <Stack gap="xs">
        <Text>{note.summary}</Text>
        <Text color="textSecondary">{note.text}</Text>
      </Stack>
      {note.hasPoisonPhoneNumber && poisonPhoneNumber !== undefined && (
        <CallButton phoneNumber={poisonPhoneNumber} variant="secondary" isCompact />
      )}
    </SourcedCard>
  );
}
