import { PrivacyPage, TermsPage } from './LegalPages';

export const LEGAL_ROUTES = [
  { name: 'Terms', getComponent: () => TermsPage },
  { name: 'Privacy', getComponent: () => PrivacyPage },
];
