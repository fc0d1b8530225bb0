export const formats = {
  locale: 'en-GB',
  listSeparator: ', ',
  hours: '{{hours}} h',
  minutes: '{{minutes}} min',
  hoursAndMinutes: '{{hours}} h {{minutes}} min',
  KB: '{{amount}} KB',
  MB: '{{amount}} MB',
  GB: '{{amount}} GB',
} as const;
