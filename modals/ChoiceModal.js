import AppText from '../components/AppText';
import ChoiceRow from '../components/ChoiceRow';
import ErrorNotice from '../components/ErrorNotice';
import List from '../components/List';
import {useAction} from '../hooks/useAction';
import Sheet from './Sheet';

/** Picks one of `choices` (`{value, title, detail}`), and closes once `onChoose(value)` has succeeded. */
export default function ChoiceModal({
  title,
  explanation,
  choices,
  selectedValue,
  onChoose,
  onClose,
  children,
}) {
  const choose = useAction(async value => {
    await onChoose(value);
    onClose();
  });
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText tone="neutral">{explanation}</AppText>
      <ErrorNotice error={choose.error} />
      <List>
        {choices.map(choice => (
          <ChoiceRow
            key={choice.title}
            title={choice.title}
            detail={choice.detail}
            isSelected={choice.value === selectedValue}
            isDisabled={choose.isPending}
            onPress={() => choose.run(choice.value)}
          />
        ))}
      </List>
      {children}
    </Sheet>
  );
}
