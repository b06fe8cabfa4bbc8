import type { IconName } from '../../../components/icons';
import type { RoomType } from '../domain/feature';

export const ROOM_ICONS: Record<RoomType, IconName> = {
  Kitchen: 'kitchen',
  Bathroom: 'bathroom',
  Bedroom: 'bedroom',
  'Living Room': 'living',
  Garage: 'garage',
  Basement: 'basement',
  Exterior: 'exterior',
  Custom: 'custom',
  'Panel & Service': 'panel',
  Laundry: 'laundry',
  'Dining Room': 'dining',
  Hallway: 'hallway',
  Office: 'office',
};
