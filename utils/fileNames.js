/** A JSON file name that sorts by time and is valid on every file system. */
export function buildFileName(prefix) {
  return `${prefix}-${new Date().toISOString().replace(/[:.]/g, '-')}.json`;
}
