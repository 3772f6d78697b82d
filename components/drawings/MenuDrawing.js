import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {Rect} from 'react-native-svg';
import colors from '../../assets/constants/colors';
import Drawing from './Drawing';
import {Label} from './shapes';

/** As the console's display spells them, so they are not translated. */
const MENU_ROWS = [
  ['MIDI OUT/THRU', 'Out'],
  ['SysEx. Rx Sw', 'On'],
  ['SysEx. Tx Sw', 'On'],
  ['MIXER CONTROL TYPE', 'Excl'],
];
const FUNCTION_KEYS = ['F1', 'F2', 'F3', 'F4', 'F5', 'F6'];
const MIDI_MENU_KEY = 'F5';

/** The console's MIDI menu with the required values. */
export default function MenuDrawing() {
  const {t} = useTranslation();
  return (
    <Drawing label={t('drawings.menu')}>
      <Rect x={50} y={6} width={230} height={98} rx={8} fill={colors.recess} />
      {MENU_ROWS.map(([name, value], index) => (
        <Fragment key={name}>
          <Label x={66} y={29 + index * 20}>
            {name}
          </Label>
          <Label x={264} y={29 + index * 20} anchor="end" color={colors.accent}>
            {value}
          </Label>
        </Fragment>
      ))}
      {FUNCTION_KEYS.map((key, index) => {
        const x = 55 + index * 38;
        const color =
          key === MIDI_MENU_KEY ? colors.accent : colors.secondaryText;
        return (
          <Fragment key={key}>
            <Rect x={x} y={114} width={30} height={20} rx={4} stroke={color} />
            <Label x={x + 15} y={127} anchor="middle" color={color}>
              {key}
            </Label>
          </Fragment>
        );
      })}
    </Drawing>
  );
}
