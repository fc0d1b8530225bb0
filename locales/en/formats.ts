export const formats = {
  locale: 'en-GB',
  listSeparator: ', ',
  hours: '{{hours}} h',
  minutes: '{{minutes}} min',
  hoursAndMinutes: '{{hours}} h {{minutes}} min',
  percent: '{{percent}}%',
  rate: '{{rate, number}}×',
  KB: '{{amount}} KB',
  MB: '{{amount}} MB',
  GB: '{{amount}} GB',
} as const;
