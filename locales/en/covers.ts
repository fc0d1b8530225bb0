export const covers = {
  gallery: 'Gallery',
  choose: 'Choose a cover',
  names: {
    path: 'A path through the hills',
    water: 'A dove over still water',
    cross: 'A cross on a hill',
    together: 'People standing together',
    shepherd: 'A shepherd with sheep',
    book: 'An open book under a star',
    home: 'A home with its lights on',
    boat: 'A boat on the lake',
    harvest: 'Ears of wheat',
    mountains: 'A mountain at sunrise',
    chapel: 'A chapel at dusk',
    lighthouse: 'A lighthouse',
  },
} as const;
