import type { LucideIcon } from 'lucide-react-native';
import Baby from 'lucide-react-native/icons/baby';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Bike from 'lucide-react-native/icons/bike';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import House from 'lucide-react-native/icons/house';
import Luggage from 'lucide-react-native/icons/luggage';
import PaintRoller from 'lucide-react-native/icons/paint-roller';
import Scissors from 'lucide-react-native/icons/scissors';
import Shirt from 'lucide-react-native/icons/shirt';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Sofa from 'lucide-react-native/icons/sofa';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Store from 'lucide-react-native/icons/store';
import Truck from 'lucide-react-native/icons/truck';
import Tv from 'lucide-react-native/icons/tv';
import UsersRound from 'lucide-react-native/icons/users-round';
import Warehouse from 'lucide-react-native/icons/warehouse';

import type {
  Category,
  ItemCategory,
  JobType,
  PostCard,
  RentalType,
} from '@/api/generated/endpoints.schemas';
import type { Tone } from '@/theme';

export const CATEGORY_TONES: Record<Category, Tone> = {
  job: 'job',
  rental: 'accent',
  item: 'success',
  help: 'help',
};

export const CATEGORY_ICONS: Record<Category, LucideIcon> = {
  job: BriefcaseBusiness,
  rental: BedDouble,
  item: ShoppingBag,
  help: HeartHandshake,
};

const SUBTYPE_ICONS: Record<Exclude<JobType | RentalType | ItemCategory, 'other'>, LucideIcon> = {
  restaurant: ChefHat,
  warehouse: Warehouse,
  cleaning: SprayCan,
  renovation: PaintRoller,
  nanny: Baby,
  retail: Store,
  beauty: Scissors,
  driver: Truck,
  whole: House,
  shared: UsersRound,
  shortterm: Luggage,
  furniture: Sofa,
  electronics: Tv,
  baby: Baby,
  clothing: Shirt,
  vehicle: Bike,
};

/** The icon of the post's job, rental or item type, or else of its category. */
export function getPostIcon(post: PostCard): LucideIcon {
  const subtype = post.jobType ?? post.rentalType ?? post.itemCategory ?? 'other';
  return subtype === 'other' ? CATEGORY_ICONS[post.category] : SUBTYPE_ICONS[subtype];
}
