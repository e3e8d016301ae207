/** Reads the device's regional settings from react-native-localize, passed as `localizeModule`. */
export function readLocale({ localizeModule }) {
  return {
    languageTag: localizeModule.getLocales()[0].languageTag,
    countryCode: localizeModule.getCountry(),
    currency: localizeModule.getCurrencies()[0],
    uses24HourClock: localizeModule.uses24HourClock(),
  };
}
