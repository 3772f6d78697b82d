/** The musician's screens. */
export default function Musician() {
  return null;
}
