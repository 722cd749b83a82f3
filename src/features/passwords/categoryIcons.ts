import Briefcase from 'lucide-react-native/icons/briefcase';
import Car from 'lucide-react-native/icons/car';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import Landmark from 'lucide-react-native/icons/landmark';
import Mail from 'lucide-react-native/icons/mail';
import Plane from 'lucide-react-native/icons/plane';
import Server from 'lucide-react-native/icons/server';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Tag from 'lucide-react-native/icons/tag';
import Tv from 'lucide-react-native/icons/tv';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import Wifi from 'lucide-react-native/icons/wifi';

import type { LucideIcon } from '../../ui/Icon';

/** The keys are the values of `Category.icon`. */
export const CATEGORY_ICONS: Record<string, LucideIcon> = {
  landmark: Landmark,
  users: Users,
  briefcase: Briefcase,
  'shopping-bag': ShoppingBag,
  house: House,
  tag: Tag,
  mail: Mail,
  'heart-pulse': HeartPulse,
  plane: Plane,
  'gamepad-2': Gamepad2,
  'graduation-cap': GraduationCap,
  tv: Tv,
  wallet: Wallet,
  car: Car,
  server: Server,
  wifi: Wifi,
};

/** A category from a backup or an import may name an icon that is not bundled. */
export function getCategoryIcon(iconName: string): LucideIcon {
  return (Object.hasOwn(CATEGORY_ICONS, iconName) && CATEGORY_ICONS[iconName]) || Tag;
}
