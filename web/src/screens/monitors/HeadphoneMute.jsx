/** Mutes all headphones in one tap. */
export default function HeadphoneMute() {
  return null;
}
