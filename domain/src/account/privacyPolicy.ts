/** Shown in the app and on the server's privacy page. */
export const PRIVACY_SECTIONS: { title: string; paragraphs: string[] }[] = [
  {
    title: 'The short version',
    paragraphs: [
      'You can use Earthshine without an account. There are no ads and no tracking, and nothing about you is sold.',
    ],
  },
  {
    title: 'Your location',
    paragraphs: [
      "To make a forecast, the app sends your position rounded to about 1 km. It isn't logged or saved with your account.",
      'If you turn on alerts, the server uses your last position rounded to about 10 km. The app never reads your location in the background.',
      "Saved places stay on your phone until you sign in, and are then kept with your account. To name a map point or find a place's time zone, the app sends that position without saying who you are.",
      "A journal entry keeps the place you give it, which can be your exact position. Photos are saved without their location and camera details. Until you sign in, your journal isn't sent to our server.",
    ],
  },
  {
    title: 'What the server keeps',
    paragraphs: [
      'Without an account: what you follow, your alert settings and past alerts, under a random id. They are removed after 90 days without use.',
      'With an account: also your email address, passkeys, saved places, journal, photos and sighting reports. Your journal is private. Other people see sighting reports only as counts.',
      'Your trip list and display settings are kept only on your phone.',
    ],
  },
  {
    title: 'Who else is involved',
    paragraphs: [
      "If the app crashes, Firebase Crashlytics (Google) gets the error, your phone's model and system version, the app version and a random installation id. It gets no account details or coordinates.",
      'Maps come from Apple or Google, who see the area you view. Our mail server handles your address to deliver codes.',
    ],
  },
  {
    title: 'Export and deletion',
    paragraphs: [
      'Profile & data lets you export or delete everything, on our server and on your phone, with or without an account. Deletion removes your records at once and your photos within a minute. Your other signed-in phones are cleared when they next connect.',
      'Backups are kept for at most 30 days. After a deletion we keep scrambled forms of your random id and sign-ins, which say nothing about you, so that your phones are cleared and a backup does not bring your account back. To limit abuse, scrambled forms of email and network addresses are kept for up to a day.',
    ],
  },
];
