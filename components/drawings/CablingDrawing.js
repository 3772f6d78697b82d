import {useTranslation} from 'react-i18next';
import {Path} from 'react-native-svg';
import colors from '../../assets/constants/colors';
import Drawing from './Drawing';
import {ConsoleShape, InterfaceShape, Label, PhoneShape} from './shapes';

const CABLE_STROKES = {
  working: {stroke: colors.success},
  suspect: {stroke: colors.accent, strokeDasharray: '3 6'},
  faulty: {stroke: colors.danger, strokeDasharray: '3 6'},
  unknown: {stroke: colors.secondaryText, strokeOpacity: 0.5},
};

/** Phone, interface and console. `usb` and `midi` are keys of `CABLE_STROKES`. */
export default function CablingDrawing({usb = 'working', midi = 'working'}) {
  const {t} = useTranslation();
  return (
    <Drawing label={t('drawings.cabling')}>
      <Path d="M56 70h42" {...CABLE_STROKES[usb]} />
      <Path
        d="M150 64c32 0 28-16 58-16M150 76c32 0 28 16 58 16"
        {...CABLE_STROKES[midi]}
      />
      <PhoneShape x={8} y={27} />
      <InterfaceShape x={98} y={55} />
      <ConsoleShape x={208} y={23} />
      <Label x={77} y={62} anchor="middle">
        USB
      </Label>
      <Label x={153} y={53}>
        OUT
      </Label>
      <Label x={153} y={95}>
        IN
      </Label>
      <Label x={215} y={52}>
        IN
      </Label>
      <Label x={215} y={96}>
        OUT
      </Label>
    </Drawing>
  );
}
