import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { type Palette, useColors } from '../theme';

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface Props {
  name: IconName;
  color?: keyof Palette;
  size?: number;
}

/** Always decoration: the words beside it, or its button's label, carry the meaning. */
export function Icon({ name, color = 'quiet', size = 24 }: Props) {
  return <MaterialIcons name={name} size={size} color={useColors()[color]} aria-hidden />;
}
