@font-face {
  font-family: Raleway;
  font-weight: 500;
  src: url('/raleway-500.woff2');
}
@font-face {
  font-family: Raleway;
  font-weight: 700;
  src: url('/raleway-700.woff2');
}

* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
:focus-visible {
  outline: 2px solid var(--text);
  outline-offset: 2px;
}

body {
  display: grid;
  grid-template-rows: auto 1fr;
  gap: 12px;
  min-height: 100vh;
  padding: 12px;
  background: var(--background);
  color: var(--text);
  color-scheme: dark;
  font:
    500 14px Raleway,
    sans-serif;
  font-variant-numeric: lining-nums;
}
header,
nav {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
h1 {
  font-size: 20px;
}
h1 small {
  margin-left: 8px;
  color: var(--secondaryText);
  font-size: 14px;
  font-weight: 500;
}
h2 {
  color: var(--secondaryText);
  font-size: 12px;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
main {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 290px;
  gap: 12px;
}
aside {
  display: grid;
  align-content: start;
  gap: 8px;
}

button,
select {
  min-width: 44px;
  min-height: 44px;
  padding: 0 10px;
  border: 0;
  border-radius: 10px;
  background: var(--control);
  color: inherit;
  font: inherit;
  font-weight: 700;
  cursor: pointer;
}
button:active {
  filter: brightness(1.4);
}
button[aria-pressed='true'] {
  background: var(--accent);
  color: var(--textOnAccent);
}
button.danger[aria-pressed='true'] {
  background: var(--dangerText);
}

.card {
  display: grid;
  gap: 8px;
  padding: 10px;
  border-radius: 10px;
  background: var(--surface);
}
.buttons {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 6px;
}
.mixer {
  display: grid;
  grid-template-rows: auto 1fr;
  gap: 8px;
}

#error {
  flex: 1;
  color: var(--dangerText);
  text-align: right;
}
#time {
  color: var(--accent);
  font-size: 32px;
  font-weight: 700;
}
#no-mixer {
  color: var(--secondaryText);
  text-align: center;
}
#counters {
  display: grid;
  grid-template-columns: 1fr auto;
  gap: 2px;
  color: var(--secondaryText);
}
#counters dd {
  color: var(--text);
  font-weight: 700;
  text-align: right;
}
#strips {
  display: grid;
  grid-auto-columns: minmax(84px, 1fr);
  grid-auto-flow: column;
  gap: 6px;
  overflow-x: auto;
}

.strip {
  grid-template-columns: minmax(0, 1fr);
  grid-template-rows: 44px 44px auto minmax(200px, 1fr) 44px auto;
  padding: 6px;
  text-align: center;
}
.strip .absent {
  visibility: hidden;
}
.strip select {
  padding: 0 4px;
  font-size: 12px;
}
.strip output {
  font-weight: 700;
}
.strip strong {
  padding: 14px 0;
  border-radius: 10px;
  background: var(--text);
  color: var(--textOnAccent);
}
.strip input {
  width: 100%;
  accent-color: var(--accent);
  cursor: grab;
}
.strip input[data-control='fader'] {
  height: 100%;
  direction: rtl;
  writing-mode: vertical-lr;
}

@media (max-width: 800px) {
  main {
    grid-template-columns: minmax(0, 1fr);
  }
}
