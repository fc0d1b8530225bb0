export const request = {
  errors: {
    keyTooLong: 'An idempotency key can have at most {{max}} characters.',
    keyReused: 'This idempotency key was already used for a different request.',
    badCursor: 'That page of the list was not found. Start again from the top.',
    unreadable: 'The request could not be read.',
    justRemoved: 'Something that this needs has just been removed. Reload and try again.',
    justChanged: 'Someone has just changed this, so nothing was saved.',
    busy: 'The server is busy just now. Please try again in a moment.',
    fault: 'Something went wrong on our side. Please try again.',
    tooLarge: 'That is too much to send at once. The limit is 1 MB.',
    notJson: 'Send the body as application/json.',
    notObject: 'Send the fields as a JSON object.',
    tooManyTries_one: 'Too many tries. Please wait a minute and try again.',
    tooManyTries_other: 'Too many tries. Please wait {{count}} minutes and try again.',
    fieldMissing: '“{{field}}” is missing.',
    fieldInvalid: '“{{field}}” is not valid.',
  },
} as const;
