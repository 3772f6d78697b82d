import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../../components/Button';
import useControl from '../../../hooks/useControl';
import MenuSheet from '../../../modals/MenuSheet';

/** Shows and chooses the type of the console's filter. */
export default function FilterTypeButton({path, className}) {
  const {t} = useTranslation('channel');
  const control = useControl(path);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const typeName = t(
    control.value ? `eq.filterTypes.${control.value}` : 'states.loading',
  );

  return (
    <>
      <Button
        aria-label={t('eq.filterTypeLabel', {type: typeName})}
        disabled={control.isDisabled}
        className={className}
        onClick={() => setIsMenuOpen(true)}>
        {typeName}
      </Button>
      {isMenuOpen && (
        <MenuSheet
          title={t('eq.filterType')}
          items={control.parameter.choices.map(type => ({
            label: t(`eq.filterTypes.${type}`),
            isSelected: type === control.value,
            onClick: () => control.set(type),
          }))}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
