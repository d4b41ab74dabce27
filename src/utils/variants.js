import { VARIANTS } from '../constants/theme';

/** Returns the avatar and artwork colours of a UUID. The public pages use the same rule. */
export function getVariant(id) {
  return VARIANTS[Number.parseInt(id.slice(0, 4), 16) % VARIANTS.length];
}
