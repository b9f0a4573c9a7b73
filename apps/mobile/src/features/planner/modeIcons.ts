import type { LucideIcon } from 'lucide-react-native';
import Car from 'lucide-react-native/icons/car';
import Footprints from 'lucide-react-native/icons/footprints';
import Motorbike from 'lucide-react-native/icons/motorbike';

export function getStreetModeIcon(mode: string): LucideIcon {
  if (mode === 'scooter') return Motorbike;
  return mode === 'car' ? Car : Footprints;
}
