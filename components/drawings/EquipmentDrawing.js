import {useTranslation} from 'react-i18next';
import {Circle, Path, Rect} from 'react-native-svg';
import colors from '../../assets/constants/colors';
import Drawing from './Drawing';
import {ConsoleShape, InterfaceShape, WifiShape} from './shapes';

/** A console, an interface, an OTG adapter and a router, laid out side by side. */
export default function EquipmentDrawing() {
  const {t} = useTranslation();
  return (
    <Drawing label={t('drawings.equipment')}>
      <ConsoleShape x={12} y={23} faderColor={colors.accent} />
      <Circle cx={32} cy={44} r={7} stroke={colors.secondaryText} />
      <Circle cx={32} cy={92} r={11} stroke={colors.secondaryText} />
      <InterfaceShape x={158} y={30} color={colors.accent} />
      <Rect x={152} y={90} width={22} height={18} rx={3} />
      <Path d="M174 99c10-14 16 14 26 0" stroke={colors.accent} />
      <Rect x={200} y={93} width={13} height={12} rx={3} />
      <Path d="M215 99h4" strokeWidth={5} stroke={colors.secondaryText} />
      <WifiShape x={284} y={68} color={colors.accent} />
      <Rect x={252} y={84} width={64} height={24} rx={6} />
      <Path d="M263 96h1M272 96h1M292 96h14" stroke={colors.secondaryText} />
    </Drawing>
  );
}
