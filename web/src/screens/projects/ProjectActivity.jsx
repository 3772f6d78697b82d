/** Recall progress and project notices. */
export default function ProjectActivity() {
  return null;
}
