export const PRIVACY_POLICY = {
  title: 'Privacy policy',
  headline: 'Your records stay on\u00A0your\u00A0phone',
  summary: 'Landfall has no accounts, ads, analytics or tracking, and it doesn’t sell data.',
  sections: [
    {
      id: 'records',
      title: 'On your phone',
      paragraphs: [
        'Your quit plan, log, reasons, reflections, test results, scores and settings are stored on this phone and left out of its system backups. A file that you export goes only where you save it, and isn’t encrypted. A backup leaves out your Beacon ID and your Premium status.',
        'Reminders are scheduled on the phone. If you add a widget, anyone who can see your screen can read it.',
      ],
    },
    {
      id: 'beacon',
      title: 'If you use Beacon',
      paragraphs: [
        'Beacon is optional, and it’s the only feature that contacts Landfall’s server. The app identifies itself with a random ID that isn’t tied to your name, email or phone number. The server stores only a one-way hash of that ID.',
        'A post, which the app calls a signal, is public. It holds your text, your day number, the product you’re quitting and the time. The server also stores which posts you support or report, and which authors you block. A moderator can read reported posts.',
        'The server sees your IP address and holds it in memory to limit abuse. It doesn’t write the address to its database or its logs.',
      ],
    },
    {
      id: 'premium',
      title: 'If you buy Premium',
      paragraphs: [
        'Your app store handles the payment under its own privacy policy. Landfall never sees your name or payment details. It asks the store whether you subscribe, and keeps your plan and the time of that check on this phone.',
      ],
    },
    {
      id: 'deletion',
      title: 'Deleting your data',
      paragraphs: [
        'You can delete a Beacon post at any time from the phone that sent it. Deleting all data in Settings erases the records, reminders and widget data on this phone and, once you’re online, this phone’s Beacon registration, posts, supports and blocks.',
        'Until the server confirms, the app keeps only your old Beacon ID, and uses it for nothing else. Deleting your data doesn’t cancel a subscription or remove files that you exported.',
        'To prevent abuse, the server keeps a few hashed records afterward: your reports, until the reported post is deleted; the times of your last posts and reports, for about 70 minutes; other people’s blocks of you; and any ban.',
        'Removing the app or moving to a new phone leaves your Beacon data on the server, and a backup doesn’t let you delete it. First delete any posts that you don’t want to stay.',
      ],
    },
    {
      id: 'links',
      title: 'Links and calls',
      paragraphs: [
        'Sources and helplines open in other apps and have their own privacy policies. Landfall sends them none of your records.',
      ],
    },
  ],
};
