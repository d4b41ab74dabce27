import { FILM_NEXT_STEPS, NEXT_STEPS } from '../constants/projects';

/** Returns the `title`, `description` and `buttonLabel` of a NextStep. */
export function describeNextStep({ action, isFilm }) {
  return { ...NEXT_STEPS[action], ...(isFilm && FILM_NEXT_STEPS[action]) };
}
