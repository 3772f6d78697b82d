import {colors} from '../utils/theme';

/** The Longthrow mark: three faders, rising. */
export default function Logo({size = 44}) {
  return (
    <svg
      aria-hidden
      width={size}
      height={size}
      viewBox="4 4 40 40"
      fill="none"
      strokeLinecap="round">
      <path
        d="M14 9v30M24 9v30M34 9v30"
        stroke={colors.secondaryText}
        strokeOpacity="0.45"
        strokeWidth="2.2"
      />
      <path
        d="M10 32h8M20 24h8M30 15h8"
        stroke={colors.accent}
        strokeWidth="5"
      />
    </svg>
  );
}
