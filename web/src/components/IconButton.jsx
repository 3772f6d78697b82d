import Button from './Button';

/** A square `Button` that shows only `icon`; `label` is its accessible name and tooltip. */
export default function IconButton({label, ...props}) {
  return <Button aria-label={label} title={label} {...props} />;
}
