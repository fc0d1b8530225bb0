import { peopleApi } from '@pathlamp/domain/people';
import { listNewGuests, removeGuest } from '../services/people/guests';
import { mergePerson } from '../services/people/merging';
import { addPerson, correctPerson, erasePerson } from '../services/people/people';
import { route } from './route';

export const peopleRoutes = [
  route(peopleApi.add, addPerson),
  route(peopleApi.correct, correctPerson),
  route(peopleApi.erase, erasePerson),
  route(peopleApi.newGuests, listNewGuests),
  route(peopleApi.removeGuest, removeGuest),
  route(peopleApi.merge, mergePerson),
];
