export const media = {
  errors: {
    gone: 'That file is no longer on the server. Remove it or add it again.',
    damagedImage: 'That image is damaged and can’t be opened.',
    damagedRecording:
      'That recording is damaged or cut short, so it can’t be played to its end. Copy or export it again.',
    damagedPdf:
      'That PDF is damaged or cut short, so it can’t be read to its end. Save or download it again.',
    lockedPdf: 'That PDF is locked with a password. Save a copy without one, and add that.',
    tooIntricate: 'That file is too intricate to read. Try a smaller or simpler one.',
    tooManyPixels: 'That image is too large. Make it {{max}} megapixels or fewer.',
    tooWide: 'That image is too wide. Make it {{max}} pixels or fewer.',
    badRange: 'That part is outside the file.',
    noFile: 'Send one file, as multipart form data in the field “file”.',
    cutShort: 'The upload was cut short.',
    diskFull: 'The server has no room for more files. Tell whoever runs it.',
    wrongType: 'That kind of file is not allowed. Use jpg, png, mp4, mov, m4a, mp3 or pdf.',
    tooLarge: 'That file is too large. A video can be up to 500 MB, other files up to 25 MB.',
    badKey: 'That file was not found.',
    unverifiedQuota:
      'You can store 1 GB until you confirm your email. Confirm it in Profile to add this file.',
    quota:
      'Your media storage has no room for this file. Remove media from lessons you no longer need, or ask whoever runs this server for more space.',
  },
} as const;
