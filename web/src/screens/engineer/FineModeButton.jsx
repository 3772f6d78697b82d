import fineIcon from '@material-design-icons/svg/filled/straighten.svg?raw';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import useFineModeStore from '../../store/useFineModeStore';

/** Toggles fine mode, which applies to the controls of every screen. */
export default function FineModeButton({hasText}) {
  const {t} = useTranslation('engineer');
  const {isFineMode, toggleFineMode} = useFineModeStore();
  return (
    <Button
      icon={fineIcon}
      aria-label={t('header.fine')}
      title={t('header.fineHint')}
      isPressed={isFineMode}
      variant={isFineMode ? 'primary' : undefined}
      onClick={toggleFineMode}>
      {hasText && t('header.fine')}
    </Button>
  );
}
