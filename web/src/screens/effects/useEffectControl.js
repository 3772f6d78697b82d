import useControl from '../../hooks/useControl';
import useValue from '../../hooks/useValue';
import {clamp} from '../../utils/numbers';

/**
 * `useControl` for one parameter of a processor. It is disabled while it follows
 * channel A (`isLinked`), and a delay time or shift stops at what the other leaves.
 */
export default function useEffectControl(processorNumber, parameter) {
  const prefix = `effects.${processorNumber}`;
  const control = useControl(`${prefix}.params.${parameter?.index}`, {
    parameterPath: `${prefix}.algorithm`,
  });
  const isLinked =
    useValue(`${prefix}.params.${parameter?.linkIndex}`) === true;
  const partnerValue = useValue(
    `${prefix}.params.${parameter?.delayPartnerIndex}`,
  );

  function set(value) {
    const remaining = parameter.max - Math.abs(partnerValue);
    control.set(
      partnerValue === undefined ? value : clamp(value, -remaining, remaining),
    );
  }

  return {
    ...control,
    set,
    isLinked,
    isDisabled: control.isDisabled || isLinked,
  };
}
