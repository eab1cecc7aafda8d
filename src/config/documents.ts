import type { DocumentId } from '../navigation/routes';

export const DISCLAIMER_TEXT =
  'Results are AI suggestions for fun and self-expression, not professional or medical advice.';

export const PHOTO_HANDLING_TEXT =
  'Our server uses a photo only to make your result and discards it right after. It is never stored there and never used to train AI.';

interface AppDocument {
  title: string;
  sections: { heading: string; text: string }[];
}

export const DOCUMENTS: Record<DocumentId, AppDocument> = {
  disclaimer: {
    title: 'Disclaimer',
    sections: [
      { heading: 'Suggestions, not advice', text: DISCLAIMER_TEXT },
      {
        heading: 'Previews can differ from real life',
        text: 'A real cut or color depends on your hair and your stylist. A try-on shows style, not size or fit. Light and cameras affect every color reading.',
      },
      {
        heading: 'Your glow level is not a beauty score',
        text: 'It reflects things you can change today, such as light and grooming. It ignores your features and your skin color. Ask a doctor about any skin or scalp concern.',
      },
    ],
  },
  privacy: {
    title: 'Privacy',
    sections: [
      {
        heading: 'Your photos',
        text: `${PHOTO_HANDLING_TEXT} Photos travel over an encrypted connection and go to no outside AI service. Face measurements are discarded from the server with the photo.`,
      },
      {
        heading: 'What stays on this phone',
        text: 'Your scans, results, closet, full-body photo and routine are kept only here. A selfie is deleted the next time the app starts; a small thumbnail stays with its scan or result.',
      },
      {
        heading: 'Changing phones',
        text: 'Your data is left out of backups, so it does not move to a new phone. Save the results you want to keep to your photos. Your subscription moves with Restore purchases.',
      },
      {
        heading: 'What may be linked to you',
        text: 'Purchases, user content and identifiers may be linked to you. The app uses an anonymous account, without your name or email. The server keeps that account’s subscription status and usage counts.',
      },
      {
        heading: 'Face detection on your phone',
        text: 'The camera hints use Google’s ML Kit, which runs on your phone. It may send Google performance and usage figures, but no images.',
      },
      {
        heading: 'Deleting your data',
        text: 'Delete any entry by itself, or use Delete all local data in Settings.',
      },
    ],
  },
  terms: {
    title: 'Terms of use',
    sections: [
      {
        heading: 'Using Becoming',
        text: 'Use photos of yourself, and clothing photos that you may use. Don’t use results to mislead, impersonate or harm anyone. Your photos and results remain yours.',
      },
      {
        heading: 'Results',
        text: `${DISCLAIMER_TEXT} Every generated photo is checked before you see it, and one that fails the check uses none of your allowance.`,
      },
      {
        heading: 'Subscription',
        text: 'Your first scan is free. A subscription adds scans, wardrobe checks, try-ons and a weekly allowance of generated photos. The allowance refills every Monday at 00:00 UTC and does not carry over. Fair-use limits apply.',
      },
      {
        heading: 'Payment and renewal',
        text: 'Your store account is charged when you confirm. The plan renews automatically unless you cancel at least 24 hours before the period ends. Cancellations and refunds are handled by the store.',
      },
    ],
  },
};
