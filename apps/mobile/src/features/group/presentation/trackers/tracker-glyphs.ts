import type { TrackerIcon } from '@northing/protocol';
import type { LucideIcon } from 'lucide-react-native';
import Bike from 'lucide-react-native/icons/bike';
import Car from 'lucide-react-native/icons/car';
import Dog from 'lucide-react-native/icons/dog';
import Package from 'lucide-react-native/icons/package';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Radio from 'lucide-react-native/icons/radio';
import Sailboat from 'lucide-react-native/icons/sailboat';
import Truck from 'lucide-react-native/icons/truck';

export const TRACKER_GLYPHS: Record<TrackerIcon, LucideIcon> = {
  truck: Truck,
  car: Car,
  boat: Sailboat,
  bike: Bike,
  person: PersonStanding,
  dog: Dog,
  cargo: Package,
  beacon: Radio,
};
