export const EXTERNAL_LINKS = [
  { key: 'weeklyMail', icon: 'mail-outline', host: 'zwangerschapsmail.nl' },
  { key: 'companionApp', icon: 'phone-portrait-outline', host: 'groeigids.nl' },
  { key: 'courses', icon: 'people-outline', host: 'deverloskundige.nl' },
] as const;
