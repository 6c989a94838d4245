export const settings = {
  title: 'Settings',
  sales: 'Sales',
  data: 'Your data',
  general: 'General',
  inactivityDays: 'Needs action after',
  inactivityDaysLabel: 'Days without activity',
  inactivityDaysHint: 'A customer appears under “Needs action” after this many days.',
  customFields: 'Custom customer fields',
  language: 'Language',
  languages: {
    system: 'Same as device',
    ja: '日本語',
    en: 'English',
  },
};
