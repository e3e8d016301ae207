import { useState } from 'react';

import { useAppStore } from '../../services/store/hooks/useAppStore';
import { selectSettings } from '../../services/store/slices/settingsSlice';
import { getHelplineCountry } from '../../shared/domain/helplines';
import { useServices } from '../../shared/hooks/useServices';

/** Returns the saved `country`, by default that of the device locale, and `selectCountry(code)`. */
export function useHelplineCountry() {
  const { locale } = useServices();
  const savedCode = useAppStore(state => selectSettings(state).helplineCountryCode);
  const updateSettings = useAppStore(state => state.updateSettings);
  // Local state keeps a crisis number reachable when the setting cannot be written.
  const [countryCode, setCountryCode] = useState(savedCode ?? locale.countryCode);

  function selectCountry(code) {
    setCountryCode(code);
    updateSettings({ helplineCountryCode: code });
  }

  return { country: getHelplineCountry(countryCode), selectCountry };
}
