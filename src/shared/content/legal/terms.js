import { FREE_LEVEL_COUNT } from '../../domain/games/mindClearLevels';
import { ENTITLEMENT_CACHE_DAYS } from '../../domain/premium';

export const TERMS = {
  title: 'Terms of use',
  headline: 'The ground rules',
  summary:
    'Landfall is a self-help app for adults who are quitting nicotine. By using it, you agree to\u00A0these\u00A0terms.',
  sections: [
    {
      id: 'medical',
      title: 'Not medical care',
      paragraphs: [
        'Landfall doesn’t diagnose or treat any condition, and it can’t promise a result. Milestones, forecasts and savings are estimates, and Diagnostics is not a medical test.',
        'Ask a doctor or pharmacist about medication, pregnancy or symptoms that worry you. In an emergency, call your local emergency number.',
      ],
    },
    {
      id: 'premium',
      title: 'Premium',
      paragraphs: [
        `Premium is an optional monthly or yearly subscription. It adds Mind Clear levels ${FREE_LEVEL_COUNT + 1} and up, the advanced Tracing courses and all-time Insights. Everything else is free.`,
        'Your app store account is charged the price shown when you confirm. The subscription renews automatically for the same period unless you cancel at least 24 hours before the period ends.',
        `Premium works offline for ${ENTITLEMENT_CACHE_DAYS} days after the store last confirmed it, then locks until the store confirms it again. On a new phone with the same store account, choose Restore on the Premium page.`,
      ],
    },
    {
      id: 'cancellation',
      title: 'Canceling and refunds',
      paragraphs: [
        'Cancel in your app store’s subscription settings. Premium stays until the end of the period you paid for. Removing the app or deleting your data doesn’t cancel it.',
        'When Premium ends, nothing you logged or scored is deleted. Refunds are requested from the app store, under its rules.',
      ],
    },
    {
      id: 'beacon',
      title: 'Beacon',
      paragraphs: [
        'What you post stays yours, and you allow it to be shown publicly in Beacon. Posts are other people’s experience, not advice.',
        'There is no tolerance for abuse, hate, sexual content, contact details, links or selling. You can report a post or block its author. Posts that break these rules can be removed, and their authors banned from posting.',
      ],
    },
    {
      id: 'records',
      title: 'Your records',
      paragraphs: [
        'Your records are stored on your phone. If you lose the phone or remove the app, they can be recovered only from a backup file that you saved.',
      ],
    },
    {
      id: 'availability',
      title: 'Availability',
      paragraphs: [
        'Landfall is for your personal use and is provided as is, to the extent the law allows. Features can change, and Beacon can be unavailable at times. Nothing here limits your rights under consumer law.',
      ],
    },
  ],
};
