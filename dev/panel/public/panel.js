import colors from './colors.js';

const POLL_INTERVAL_MS = 100;
const PAGE_SIZE = 8;
const TRACK_COUNT = 24;
const UNASSIGNED = 127;
const MIN_LEVEL = -905;
const STRIP_LABELS = {input: 'In', track: 'Track', fx_return: 'FX'};
const COUNTER_LABELS = {
  accepted: 'Accepted',
  ignored: 'Ignored',
  lost: 'Lost',
  corrupted: 'Corrupted',
  intervalViolation: 'Less than 25 ms apart',
  misaligned: 'Misaligned',
  outOfRange: 'Out of range',
  reservedByte: 'Reserved byte',
  readOnly: 'Read-only',
  badChecksum: 'Bad checksum',
  malformed: 'Malformed',
  hazard: 'Hazardous',
};

const getElement = id => document.getElementById(id);

let pageIndex = 0;
let renderedPageIndex = null;
let lastRequest = Promise.resolve();

function createElement(tagName, textContent) {
  return Object.assign(document.createElement(tagName), {textContent});
}

/** Fetches and draws the state, after performing `action` if given. Calls keep their order. */
function updateState(action) {
  lastRequest = lastRequest.then(async () => {
    try {
      const options = action && {method: 'POST', body: JSON.stringify(action)};
      const response = await fetch('/state', options);
      if (!response.ok) {
        throw new Error(await response.text());
      }
      render(await response.json());
      getElement('error').textContent = '';
    } catch (error) {
      getElement('error').textContent =
        `${error.message}. Is npm run dev running?`;
    }
  });
  return lastRequest;
}

function listPages({sections}) {
  return sections.flatMap(({label, strips}) =>
    Array.from({length: Math.ceil(strips.length / PAGE_SIZE)}, (_, index) => {
      const page = strips.slice(index * PAGE_SIZE, (index + 1) * PAGE_SIZE);
      const range = `${page[0].number}–${page.at(-1).number}`;
      return {label: index === 0 ? `${label} ${range}` : range, strips: page};
    }),
  );
}

function createPageButton({label}, index) {
  const button = createElement('button', label);
  button.ariaPressed = index === pageIndex;
  button.onclick = () => {
    pageIndex = index;
    updateState();
  };
  return button;
}

function createStrip(strip) {
  const {section, number} = strip;
  const element = getElement('strip').content.firstElementChild.cloneNode(true);
  const name =
    section === 'master' ? 'Master' : `${STRIP_LABELS[section]} ${number}`;
  element.ariaLabel = name;
  element.querySelector('strong').textContent = name;
  element
    .querySelector('select')
    .append(
      new Option('No track', UNASSIGNED),
      ...Array.from(
        {length: TRACK_COUNT},
        (_, index) => new Option(`→ Tr ${index + 1}`, index),
      ),
    );
  for (const input of element.querySelectorAll('[data-control]')) {
    const {control} = input.dataset;
    const moveControl = value =>
      updateState({action: 'moveControl', section, number, control, value});
    input.classList.toggle('absent', !(control in strip));
    if (control === 'mute') {
      input.onclick = () => moveControl(input.ariaPressed === 'true' ? 0 : 1);
    } else {
      input.oninput = () => moveControl(Number(input.value));
    }
  }
  return element;
}

function renderStrip(element, strip) {
  element.querySelector('output').textContent =
    strip.level < MIN_LEVEL ? '−∞' : `${(strip.level / 10).toFixed(1)} dB`;
  for (const input of element.querySelectorAll('[data-control]')) {
    const value = strip[input.dataset.control];
    if (input.dataset.control === 'mute') {
      input.ariaPressed = value === 1;
    } else if (!input.matches(':active') && input.value !== `${value}`) {
      input.value = value;
    }
  }
}

function renderMixer(state) {
  const pages = listPages(state);
  const strips = [...(pages[pageIndex]?.strips ?? []), state.master].filter(
    Boolean,
  );
  if (renderedPageIndex !== pageIndex) {
    renderedPageIndex = pageIndex;
    getElement('pages').replaceChildren(...pages.map(createPageButton));
    getElement('strips').replaceChildren(...strips.map(createStrip));
  }
  getElement('no-mixer').hidden = strips.length > 0;
  getElement('strips').hidden = strips.length === 0;
  strips.forEach((strip, index) =>
    renderStrip(getElement('strips').children[index], strip),
  );
}

function renderTransport({state, seconds}) {
  const secondsText = `${Math.floor(seconds % 60)}`.padStart(2, '0');
  getElement('time').textContent = `${Math.floor(seconds / 60)}:${secondsText}`;
  getElement('transport-state').textContent = state;
  for (const button of document.querySelectorAll('[data-state]')) {
    button.ariaPressed = button.dataset.state === state;
  }
}

function render(state) {
  getElement('model').textContent = state.modelName;
  getElement('song').textContent = state.songName;
  getElement('cable').textContent = state.isAttached
    ? 'Unplug USB'
    : 'Plug in USB';
  getElement('power').textContent = state.isPowered
    ? 'Switch off'
    : 'Switch on';
  for (
    let index = getElement('scene').length;
    index < state.sceneCount;
    index++
  ) {
    getElement('scene').add(new Option(index));
  }
  getElement('counters').replaceChildren(
    ...Object.entries(state.counters).flatMap(([outcome, count]) => [
      createElement('dt', COUNTER_LABELS[outcome]),
      createElement('dd', count),
    ]),
  );
  renderTransport(state.transport);
  renderMixer(state);
}

async function pollState() {
  await updateState();
  setTimeout(pollState, POLL_INTERVAL_MS);
}

for (const [name, value] of Object.entries(colors)) {
  document.documentElement.style.setProperty(`--${name}`, value);
}
for (const button of document.querySelectorAll('[data-action]')) {
  button.onclick = () =>
    updateState({
      action: button.dataset.action,
      sceneNumber: Number(getElement('scene').value),
    });
}
pollState();
