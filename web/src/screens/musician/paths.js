/** The musician's first screen. `?bus=N` preselects a bus. */
export const MONITOR_PATH = '/monitor';

/** Monitor Select for a musician who already has a bus. */
export const SELECT_PATH = '/monitor/select';
