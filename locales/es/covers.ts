export const covers = {
  gallery: 'Galería',
  choose: 'Elige una portada',
  names: {
    path: 'Un sendero entre colinas',
    water: 'Una paloma sobre aguas tranquilas',
    cross: 'Una cruz en un monte',
    together: 'Personas reunidas',
    shepherd: 'Un pastor con sus ovejas',
    book: 'Un libro abierto bajo una estrella',
    home: 'Una casa con las luces encendidas',
    boat: 'Una barca en el lago',
    harvest: 'Espigas de trigo',
    mountains: 'Una montaña al amanecer',
    chapel: 'Una capilla al atardecer',
    lighthouse: 'Un faro',
  },
} as const;
