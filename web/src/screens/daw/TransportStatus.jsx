/** The time code and Stop, while the transport runs. */
export default function TransportStatus() {
  return null;
}
