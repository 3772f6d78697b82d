/** The settings of a new installation. */
export const DEFAULT_SETTINGS = {
  port: 8080,
  keepAwake: true,
  hasSeenGuide: false,
};

export const MIN_PORT = 1024;
export const MAX_PORT = 65535;
export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 8;
export const MAX_BACKUP_BYTES = 128 * 1024 * 1024;
export const LOW_BATTERY_PERCENT = 20;
