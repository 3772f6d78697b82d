/** Joins the truthy arguments into a `className`. */
export default function classNames(...names) {
  return names.filter(Boolean).join(' ');
}
