export const formats = {
  /** Unless the device names a region. */
  locale: 'en-GB',
  /** For mail, which knows only its reader's time zone. */
  localeInAmericas: 'en-US',
  listSeparator: ', ',
  listEnd: '{{others}} and {{last}}',
  /** For a last item that matches the pattern below, as Spanish says "e" before the sound of "i". */
  otherListEnd: '{{others}} and {{last}}',
  otherListEndBefore: '^$',
  hours: '{{hours}} h',
  minutes: '{{minutes}} min',
  hoursAndMinutes: '{{hours}} h {{minutes}} min',
  percent: '{{percent}}%',
  rate: '{{rate, number}}×',
  KB: '{{amount}}\u00A0KB',
  MB: '{{amount}}\u00A0MB',
  GB: '{{amount}}\u00A0GB',
} as const;
