import {
  BACKUP_FILES,
  buildCheck,
  buildConsoleSettings,
  getTimeAgo,
} from './sampleData';

function buildSilentConsole(linkState, overrides) {
  return {
    clients: [],
    console: {
      linkState,
      modelId: '',
      modelName: '',
      maxEffectCount: 0,
      lastContactAt: null,
      messageRates: Array(60).fill(0),
      settings: [],
      ...overrides,
    },
  };
}

const DETACHED = buildSilentConsole('detached');

/** The states of the bridge that the tests and the screenshots share. */
export const SCENARIOS = {
  ready: {},
  firstRun: {settings: {hasSeenGuide: false}},

  usbNone: {usb: {status: 'none'}, status: DETACHED},
  usbPermissionNeeded: {usb: {status: 'permissionNeeded'}, status: DETACHED},
  usbDenied: {usb: {status: 'denied'}, status: DETACHED},
  usbFound: {usb: {status: 'found'}, status: DETACHED},
  usbFailed: {
    usb: {status: 'found', errorMessage: 'claim interface 1: device is busy'},
    status: DETACHED,
  },

  searching: {status: buildSilentConsole('searching')},
  unresponsive: {status: buildSilentConsole('unresponsive')},
  thru: {status: buildSilentConsole('thru')},
  damaged: {status: buildSilentConsole('damaged', {corruptMessageCount: 12})},
  unknownModel: {status: buildSilentConsole('unknownModel')},
  syncing: {status: {console: {linkState: 'syncing', syncProgress: 0.6}}},
  effectQuestion: {
    status: {console: {effectCount: 8, needsEffectCountConfirmation: true}},
  },
  wrongSettings: {
    status: {
      console: {
        settings: buildConsoleSettings({
          mixer: 'Off',
          scene: 'Off',
          mmc: 'MASTER',
          sync: 'EXT',
        }),
      },
    },
  },

  noNetwork: {network: null},
  addressFailed: {failures: {'put /network': 'address_unavailable'}},
  lowBattery: {battery: {level: 14, isCharging: false}},

  starting: {process: {status: 'starting'}},
  stopped: {process: {status: 'stopped'}},
  crashed: {
    process: {status: 'crashed', errorMessage: 'server exited with code 137'},
  },
  portInUse: {process: {status: 'portInUse'}},
  storageFailed: {
    process: {status: 'storageFailed', errorMessage: 'no space left on device'},
  },
  secretsUnavailable: {secureStoreError: 'Could not decrypt the value'},
  serviceRefused: {serviceError: 'startForegroundService() not allowed'},
  unreachable: {failures: {'get /status': 'internal_error'}},
  versionMismatch: {status: {version: '9.0.0'}},
  screenError: {status: {clients: null}},
  errors: {
    status: {
      clients: [
        {
          id: 'c1',
          role: 'musician',
          name: 'Second acoustic guitar and backing vocals, stage left',
          detail: 'AUX 3-4',
          connectedAt: getTimeAgo(135),
        },
      ],
      errors: [
        {code: 'corrupt_message', message: '', count: 3, lastAt: getTimeAgo(2)},
        {
          code: 'other',
          message: 'Meters paused',
          count: 1,
          lastAt: getTimeAgo(9),
        },
      ],
    },
  },

  pinSet: {pinHash: 'hash', status: {pinRequired: true}},
  pinLost: {status: {pinRequired: true}},

  backups: {backupFiles: BACKUP_FILES},
  truncatedBackup: {
    backupError: {code: 'backup_truncated', message: 'unexpected end of file'},
  },

  checkComplete: {check: buildCheck(5)},
  checkDamaged: {check: buildCheck(5, {corruptMessageCount: 4})},
};
