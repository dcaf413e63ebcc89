import type { Note } from './notes';

/** Shown in the app, and written out by the build as the page that the stores link to. */
export const PRIVACY_POLICY: { title: string; intro: string; notes: Note[] } = {
  title: 'Privacy policy',
  intro: 'For Private Confession Prep, which appears on your phone as Quiet Prep.',
  notes: [
    {
      title: 'The app collects nothing',
      body: 'It has no account, server, analytics, advertising or tracking. It never uploads what you write, so its developer cannot read, share, sell or recover it.',
    },
    {
      title: 'What stays on your device',
      body: 'Your list, penances, journal, drafts, settings and place in Confession Mode are in the app’s private storage. So is the date of your last confession, or your estimate of it, and earlier dates if you turn history on. The app asks your phone to leave all of this out of backups and transfers. It adds no encryption to the phone’s own.',
    },
    {
      title: 'How long it is kept',
      body: 'Confessed items are erased after the time that you choose in Settings, and a penance soon after it is done. The erasing happens the next time that you open the app. The rest stays until you delete it.',
    },
    {
      title: 'Erasing it',
      body: 'Delete everything, in Settings, erases all of it and cancels your reminders. Only the record of your unlock stays. Removing the app erases that too.',
    },
    {
      title: 'The purchase',
      body: 'Apple or Google takes the payment, and keeps its own records of the purchase and of how its store is working, under its own privacy policy. It gives the developer sales records. The app never sees your name or payment details, and keeps only the store’s proof of purchase, on your device.',
    },
    {
      title: 'Reminders',
      body: 'They are optional, and are set on the phone itself. The phone is given a time and a general message, never your penance.',
    },
    {
      title: 'The app lock',
      body: 'If you turn it on, your phone checks your face, fingerprint or passcode, and tells the app only whether it matched.',
    },
    {
      title: 'What the app cannot control',
      body: 'A keyboard or dictation may learn or upload what you enter, and other apps may read what you copy. Anyone who can unlock your phone can open the app.',
    },
    {
      title: 'Questions and changes',
      body: 'Write to the developer’s contact on the app’s store page, and please include nothing from your list. A change to this policy comes with a new version of the app.',
    },
  ],
};
