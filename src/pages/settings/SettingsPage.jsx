import { Screen } from '../../shared/components/Screen';
import { ScreenHeader } from '../../shared/components/ScreenHeader';
import { DataSection } from './data/DataSection';
import { AboutSection } from './sections/AboutSection';
import { AttemptsSection } from './sections/AttemptsSection';
import { DeviceSection } from './sections/DeviceSection';
import { ProfileCard } from './sections/ProfileCard';
import { ProfileSection } from './sections/ProfileSection';
import { SupportSection } from './sections/SupportSection';

export function SettingsPage() {
  return (
    <Screen glow="violet" header={<ScreenHeader title="Settings" />}>
      <ProfileCard />
      <ProfileSection />
      <AttemptsSection />
      <SupportSection />
      <DeviceSection />
      <DataSection />
      <AboutSection />
    </Screen>
  );
}
