/* utils/theme.js defines the --color-* properties. */
:root {
  --radius: 10px;
  --touch-size: 44px;
  --line: rgba(255, 255, 255, 0.09);
}

*,
*::before,
*::after {
  box-sizing: border-box;
}

html,
body,
#root {
  height: 100%;
  overscroll-behavior: none;
}

/* A fixed body is the only way to stop iOS 13 from scrolling the page. */
body {
  position: fixed;
  width: 100%;
  margin: 0;
  overflow: hidden;
  background: var(--color-background);
  color: var(--color-text);
  font-family: Raleway, system-ui, sans-serif;
  font-size: 0.9375rem;
  font-weight: 500;
  line-height: 1.35;
  font-variant-numeric: lining-nums;
  touch-action: manipulation;
  user-select: none;
  -webkit-text-size-adjust: 100%;
  -webkit-tap-highlight-color: transparent;
  -webkit-touch-callout: none;
}

h1,
h2,
h3,
p,
ul,
ol {
  margin: 0;
  padding: 0;
}

ul {
  list-style: none;
}

a {
  color: inherit;
  text-decoration: none;
}

button,
input,
select,
textarea {
  margin: 0;
  color: inherit;
  font: inherit;
}

input,
textarea {
  user-select: text;
}

button {
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
  touch-action: manipulation;
}

button:disabled {
  cursor: default;
}

:focus {
  outline: 2px solid var(--color-text);
  outline-offset: -2px;
}

/* A browser without :focus-visible drops this rule and always shows the focus. */
:focus:not(:focus-visible) {
  outline: none;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip: rect(0 0 0 0);
  white-space: nowrap;
}

.truncate {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.caption {
  color: var(--color-secondary-text);
  font-size: 0.6875rem;
  font-weight: 700;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

@media (prefers-reduced-motion: reduce) {
  *,
  *::before,
  *::after {
    animation: none !important;
    transition: none !important;
  }
}
