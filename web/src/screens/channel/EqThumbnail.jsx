/** A channel's EQ curve on its strip. */
export default function EqThumbnail() {
  return null;
}
