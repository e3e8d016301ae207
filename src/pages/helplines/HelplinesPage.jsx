import Siren from 'lucide-react-native/icons/siren';

import { useAppStore } from '../../services/store/hooks/useAppStore';
import { selectNicotineType } from '../../services/store/slices/profileSlice';
import { Notice } from '../../shared/components/Notice';
import { PageHeading } from '../../shared/components/PageHeading';
import { Screen } from '../../shared/components/Screen';
import { ScreenHeader } from '../../shared/components/ScreenHeader';
import { Section } from '../../shared/components/Section';
import { SelectField } from '../../shared/components/SelectField';
import { Text } from '../../shared/components/Text';
import { HELPLINE_COUNTRIES } from '../../shared/content/helplines';
import { listSafetyNotes } from '../../shared/domain/helplines';
import { useIsViewportShort } from '../../shared/hooks/useIsViewportShort';
import { AntennaIllustration } from './AntennaIllustration';
import { HelplineCard } from './HelplineCard';
import { SafetyNoteCard } from './SafetyNoteCard';
import { useHelplineCountry } from './useHelplineCountry';

const COUNTRY_OPTIONS = HELPLINE_COUNTRIES.map(({ code, name }) => ({ value: code, label: name }));

/** The route parameter `isCrisis` puts the crisis line first. */
export function HelplinesPage({ route }) {
  const { country, selectCountry } = useHelplineCountry();
  const nicotineType = useAppStore(selectNicotineType);
  const isViewportShort = useIsViewportShort();
  const kinds = route.params?.isCrisis ? ['crisisLine', 'quitline'] : ['quitline', 'crisisLine'];

  return (
    <Screen glow="blue" header={<ScreenHeader title="Talk to a person" />}>
      {/* Both call buttons must be visible without scrolling. */}
      {!isViewportShort && (
        <PageHeading title="You don’t have to do this alone" action={<AntennaIllustration />} />
      )}
      {kinds.map((kind, index) => (
        <HelplineCard key={kind} kind={kind} helpline={country[kind]} isPrimary={index === 0} />
      ))}
      <Notice
        icon={Siren}
        color="amber"
        message="If anyone’s life is in danger, call your local emergency number now."
      />
      <SelectField
        label="Country"
        options={COUNTRY_OPTIONS}
        value={country.code}
        onChange={selectCountry}
      />
      <Section title="Quitting safely">
        {listSafetyNotes(nicotineType).map(note => (
          <SafetyNoteCard key={note.id} note={note} poisonPhoneNumber={country.poisonPhoneNumber} />
        ))}
        <Text variant="caption" color="textSecondary" align="center">
          This is general information, not medical advice. The helplines are independent of
          Landfall.
        </Text>
      </Section>
    </Screen>
  );
}
