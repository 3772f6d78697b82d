import colors, {channelColors} from '../../../assets/constants/colors';

export {channelColors, colors};

const FONT_WEIGHTS = [500, 700];

/**
 * Publishes each colour token as a CSS property (`secondaryText` becomes
 * `--color-secondary-text`), and loads the fonts before any text needs them.
 */
export function applyTheme() {
  // The system font stands in for one that fails to load.
  FONT_WEIGHTS.forEach(weight =>
    document.fonts.load(`${weight} 1em Raleway`).catch(() => {}),
  );
  for (const [token, value] of Object.entries(colors)) {
    const name = token.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`);
    document.documentElement.style.setProperty(`--color-${name}`, value);
  }
}
