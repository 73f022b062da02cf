import { Icon } from './Icon';

/** The mark alone: the enclosing control carries the role and the state. */
export function Checkbox({ checked }: { checked: boolean }) {
  return checked ? (
    <Icon name="check-box" tone="primary" />
  ) : (
    <Icon name="check-box-outline-blank" tone="quiet" />
  );
}
