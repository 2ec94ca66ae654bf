import type { Category, CategoryIconName } from '@expense-tracker/domain';
import type { LucideIcon } from 'lucide-react-native';
import Baby from 'lucide-react-native/icons/baby';
import BookOpen from 'lucide-react-native/icons/book-open';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Car from 'lucide-react-native/icons/car';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Coffee from 'lucide-react-native/icons/coffee';
import Coins from 'lucide-react-native/icons/coins';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Fuel from 'lucide-react-native/icons/fuel';
import Gift from 'lucide-react-native/icons/gift';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import Landmark from 'lucide-react-native/icons/landmark';
import Laptop from 'lucide-react-native/icons/laptop';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Music from 'lucide-react-native/icons/music';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Percent from 'lucide-react-native/icons/percent';
import Plane from 'lucide-react-native/icons/plane';
import Printer from 'lucide-react-native/icons/printer';
import Receipt from 'lucide-react-native/icons/receipt';
import Shapes from 'lucide-react-native/icons/shapes';
import Shield from 'lucide-react-native/icons/shield';
import Shirt from 'lucide-react-native/icons/shirt';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Tag from 'lucide-react-native/icons/tag';
import TramFront from 'lucide-react-native/icons/tram-front';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Users from 'lucide-react-native/icons/users';
import Utensils from 'lucide-react-native/icons/utensils';
import Wallet from 'lucide-react-native/icons/wallet';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';

import { IconTile } from './icon';

const CATEGORY_GLYPHS: Record<CategoryIconName, LucideIcon> = {
  baby: Baby,
  'book-open': BookOpen,
  briefcase: Briefcase,
  car: Car,
  clapperboard: Clapperboard,
  coffee: Coffee,
  coins: Coins,
  dumbbell: Dumbbell,
  fuel: Fuel,
  gift: Gift,
  'graduation-cap': GraduationCap,
  'heart-pulse': HeartPulse,
  house: House,
  landmark: Landmark,
  laptop: Laptop,
  megaphone: Megaphone,
  music: Music,
  'paw-print': PawPrint,
  percent: Percent,
  plane: Plane,
  printer: Printer,
  receipt: Receipt,
  shapes: Shapes,
  shield: Shield,
  shirt: Shirt,
  'shopping-bag': ShoppingBag,
  'shopping-basket': ShoppingBasket,
  smartphone: Smartphone,
  tag: Tag,
  'tram-front': TramFront,
  'trending-up': TrendingUp,
  users: Users,
  utensils: Utensils,
  wallet: Wallet,
  wrench: Wrench,
  zap: Zap,
};

type CategoryIconProps = { category: Pick<Category, 'icon' | 'color'>; size?: number };

export function CategoryIcon({ category, size }: CategoryIconProps): ReactNode {
  return <IconTile icon={CATEGORY_GLYPHS[category.icon]} color={category.color} size={size} />;
}

/** The icon without its tile, for use beside text. */
export function CategoryGlyph({ category, size = 17 }: CategoryIconProps): ReactNode {
  const Glyph = CATEGORY_GLYPHS[category.icon];
  return <Glyph color={category.color} size={size} />;
}
