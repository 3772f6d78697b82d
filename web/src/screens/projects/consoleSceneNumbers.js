/** The models that have this many scenes number them 00 to 99. */
const TWO_DIGIT_SCENE_COUNT = 100;
/** The model that has this many scenes arranges them in banks. */
const BANKED_SCENE_COUNT = 96;
const BANK_SIZE = 16;

/** Returns how the console's panel shows scene `number`, which counts from 1. */
export function formatSceneNumber(number, sceneCount) {
  return sceneCount === TWO_DIGIT_SCENE_COUNT
    ? String(number - 1).padStart(2, '0')
    : String(number);
}

/** Returns the scene's `{bank, position}`, both from 1, or undefined on a model without banks. */
export function findBankPosition(number, sceneCount) {
  if (sceneCount !== BANKED_SCENE_COUNT) {
    return undefined;
  }
  return {
    bank: Math.ceil(number / BANK_SIZE),
    position: ((number - 1) % BANK_SIZE) + 1,
  };
}
