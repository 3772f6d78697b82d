import {useTranslation} from 'react-i18next';
import {Path, Rect} from 'react-native-svg';
import colors from '../../assets/constants/colors';
import Drawing from './Drawing';
import {FaderBank, PhoneShape, WifiShape} from './shapes';

/** The bridge phone, a router and a tablet, joined or not. */
export default function NetworkDrawing({isConnected = true}) {
  const {t} = useTranslation();
  const color = isConnected ? colors.success : colors.accent;
  return (
    <Drawing label={t('drawings.network')}>
      <PhoneShape x={8} y={27}>
        <Path
          d="M11 22h9v9h-9zM28 22h9v9h-9zM11 39h9v9h-9zM28 39h3v4h6v5h-4"
          stroke={colors.accent}
        />
      </PhoneShape>
      <WifiShape x={138} y={62} color={color} />
      <Rect x={106} y={76} width={64} height={22} rx={6} />
      <Path d="M117 87h1M126 87h1M146 87h14" stroke={colors.secondaryText} />
      <Path d="M64 87h36M178 87h36" stroke={color} strokeDasharray="3 6" />
      <Rect x={220} y={34} width={102} height={74} rx={8} />
      <FaderBank x={242} y={51} color={colors.accent} />
    </Drawing>
  );
}
