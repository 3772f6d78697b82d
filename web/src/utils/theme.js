import colors, {channelColors} from '../../../assets/constants/colors';

export {channelColors, colors};

/** Publishes each colour token as a CSS property: `secondaryText` becomes `--color-secondary-text`. */
export function applyTheme() {
  for (const [token, value] of Object.entries(colors)) {
    const name = token.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`);
    document.documentElement.style.setProperty(`--color-${name}`, value);
  }
}
