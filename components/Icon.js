import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import {toneColors} from '../assets/styles/theme';

/** A decorative Material icon, hidden from screen readers. */
export default function Icon({name, tone = 'neutral', color, size = 22}) {
  return (
    <MaterialIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? toneColors[tone]}
    />
  );
}
