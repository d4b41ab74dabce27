import AtSign from 'lucide-react-native/icons/at-sign';
import ImageIcon from 'lucide-react-native/icons/image';
import Music from 'lucide-react-native/icons/music';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Users from 'lucide-react-native/icons/users';
import { COLORS } from './theme';

export const STUDIO_BLOCK_TYPES = {
  banner: { label: 'Banner', icon: ImageIcon, tint: COLORS.primaryText },
  soundtrack: { label: 'Soundtrack', icon: Music, tint: COLORS.accent },
  products: { label: 'Products', icon: ShoppingBag, tint: COLORS.highlight },
  circle: { label: 'Circle', icon: Users, tint: COLORS.pink },
  socials: { label: 'Socials', icon: AtSign, tint: COLORS.blue },
};

/** `artworkId` selects the accent's entry of VARIANTS, as the first digits of a UUID do. */
export const STUDIO_ACCENTS = {
  violet: { label: 'Violet', artworkId: '0000' },
  teal: { label: 'Teal', artworkId: '0001' },
  pink: { label: 'Pink', artworkId: '0002' },
  blue: { label: 'Blue', artworkId: '0003' },
  gold: { label: 'Gold', artworkId: '0004' },
};

export const DEFAULT_CIRCLE_TEXT = 'Hear new work first';
export const MAX_STUDIO_BLOCK_COUNT = 50;
export const MAX_STUDIO_TEXT_LENGTH = 500;
export const MAX_STUDIO_LINK_COUNT = 20;
export const MAX_URL_LENGTH = 2000;
