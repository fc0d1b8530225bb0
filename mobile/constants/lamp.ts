/** Pathlamp's mark, a small oil lamp on a 48-unit square. The flame is filled and the vessel stroked. */
export const LAMP_PATHS = {
  flame: 'M10.5 5c.3 3.6 4.7 6 4.7 10.3a4.9 4.9 0 0 1-9.8 0C5.4 11.5 9.3 9.4 10.5 5z',
  vessel:
    'M6 24.5h31c0 7-5.8 12-13.5 12C15 36.5 9.5 31 6 24.5zM20 24.5c.6-3 3-4.5 6-4.5s5.4 1.5 6 4.5M26 20v-2.5M37 24.5c1-4.5 7.5-4 7.5.8 0 4-4.5 6-9.3 6M23.5 36.5V42M16.5 42h14',
};
