import useControl from '../../../hooks/useControl';

/** Returns the props of a `Chip` that toggles `groupNumber` in the list at `path`. */
export default function useMembership(path, groupNumber) {
  const control = useControl(path);
  const numbers = control.value ?? [];
  const isMember = numbers.includes(groupNumber);
  return {
    isPressed: isMember,
    disabled: control.isDisabled,
    onClick: () =>
      control.set(
        isMember
          ? numbers.filter(number => number !== groupNumber)
          : [...numbers, groupNumber],
      ),
  };
}
