import {version} from '../../package.json';

const MINUTE_MS = 60000;

export const getTimeAgo = minutes =>
  new Date(Date.now() - minutes * MINUTE_MS).toISOString();

export const NETWORK = {address: '192.168.1.42', kind: 'wifi'};

export const MODELS = [
  ['vs-2480', 'VS-2480', 'documented'],
  ['vs-2400cd', 'VS-2400CD', 'derived'],
  ['vs-2000', 'VS-2000', 'documented'],
  ['vs-1680', 'VS-1680', 'derived'],
  ['vs-890', 'VS-890', 'derived'],
].map(([id, name, evidence]) => ({id, name, evidence}));

const MIDI_MENU = 'UTILITY > F5 (MIDI)';
const SYNC_MENU = 'UTILITY > F6 (SYNC)';
const SETTING_ROWS = [
  ['tx', 'SysEx. Tx Sw', MIDI_MENU, 'On', 'midi'],
  ['mixer', 'MIXER CONTROL TYPE', MIDI_MENU, 'Excl', 'midi'],
  ['scene', 'SCENE P.C. Rx Sw', MIDI_MENU, 'On', 'midi'],
  ['effect', 'EFFECT P.C. Rx Sw', MIDI_MENU, 'On', 'midi'],
  ['mmc', 'MMC MODE', MIDI_MENU, 'SLAVE', 'transport'],
  ['generator', 'MIDI OUT SYNC Gen.', SYNC_MENU, 'MTC', 'transport'],
  ['sync', 'SYNC MODE', SYNC_MENU, 'INT', 'syncMode'],
  ['local', 'CONTROL LOCAL SW', MIDI_MENU, 'On', ''],
];

/** The console's settings; `wrongLabels` maps the id of each wrong one to its value. */
export function buildConsoleSettings(wrongLabels = {}) {
  return SETTING_ROWS.map(([id, name, menuPath, requiredLabel, consent]) => {
    const readState = wrongLabels[id] ? 'wrong' : 'correct';
    return {
      id,
      name,
      menuPath,
      requiredLabel,
      currentLabel: wrongLabels[id] ?? requiredLabel,
      state: consent ? readState : 'manual',
      consent,
    };
  });
}

/** A `BridgeStatus` of a healthy bridge, with `overrides` applied. */
export function buildStatus(overrides = {}) {
  return {
    version,
    startedAt: getTimeAgo(50),
    port: 8080,
    lanAddress: '',
    pinRequired: false,
    clients: [
      ['engineer', 'Front of house', '', 42],
      ['musician', 'Singer', 'AUX 5', 18],
      ['musician', 'Drums', 'AUX 7', 17],
    ].map(([role, name, detail, minutes]) => ({
      id: name,
      role,
      name,
      detail,
      connectedAt: getTimeAgo(minutes),
    })),
    errors: [],
    ...overrides,
    console: {
      linkState: 'connected',
      modelId: 'vs-2480',
      modelName: 'VS-2480',
      modelOverride: '',
      songName: 'Demo',
      syncProgress: 1,
      lastContactAt: getTimeAgo(-10),
      effectCount: 4,
      maxEffectCount: 8,
      effectCountOverride: null,
      needsEffectCountConfirmation: false,
      corruptMessageCount: 0,
      messageRates: Array.from({length: 60}, (_, second) =>
        Math.round(28 + 12 * Math.sin(second / 1.8) + 7 * Math.sin(second / 4)),
      ),
      settings: buildConsoleSettings(),
      consents: [],
      ...overrides.console,
    },
  };
}

/** A running `ConsoleCheck` whose first `passedCount` steps have passed. */
export function buildCheck(passedCount, overrides = {}) {
  const details = {
    identity: 'VS-2480',
    replyTime: '14 replies',
    fader: 'Track 3',
    pan: 'Track 3',
    mute: 'Input 1',
  };
  return {
    isRunning: true,
    steps: Object.entries(details).map(([id, detail], index) =>
      index < passedCount
        ? {id, state: 'passed', detail}
        : {id, state: 'waiting', detail: ''},
    ),
    replyTimeMs: passedCount > 1 ? 31 : null,
    corruptMessageCount: 0,
    capturedMessageCount: 42 * passedCount,
    ...overrides,
  };
}

export const BACKUP_FILES = [
  [
    'longthrow-backup-2026-11-20T19-05-12-000Z.json',
    184000,
    '2026-11-20T19:05',
  ],
  ['before-restore-2026-11-14.json', 92000, '2026-11-14T16:40'],
  [
    'longthrow-backup-2026-10-02T21-30-40-000Z.json',
    2500000,
    '2026-10-02T21:30',
  ],
].map(([name, size, time]) => ({
  name,
  uri: `data/backups/${name}`,
  size,
  modifiedAt: Date.parse(time),
}));

export const BACKUP_SUMMARY = {
  version: 1,
  createdAt: '2026-11-20T19:05:12Z',
  projectNames: ['Gig', 'Rehearsal'],
  projectCount: 2,
  sceneCount: 14,
  routingProfileCount: 1,
  monitorMixCount: 6,
  settings: {port: 8080, keepAwake: true, hadPin: true},
};
