import type { LucideIcon } from 'lucide-react-native';
import BusFront from 'lucide-react-native/icons/bus-front';
import Car from 'lucide-react-native/icons/car';
import Footprints from 'lucide-react-native/icons/footprints';
import Motorbike from 'lucide-react-native/icons/motorbike';
import TrainFront from 'lucide-react-native/icons/train-front';

import type { TravelMode } from './record';

const MODE_ICONS: Partial<Record<TravelMode, LucideIcon>> = {
  walk: Footprints,
  scooter: Motorbike,
  car: Car,
  bus: BusFront,
  coach: BusFront,
};

export function getModeIcon(mode: TravelMode): LucideIcon {
  return MODE_ICONS[mode] ?? TrainFront;
}
