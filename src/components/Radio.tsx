import { Icon } from './Icon';

/** The mark alone: the enclosing control carries the role and the state. */
export function Radio({ checked }: { checked: boolean }) {
  return checked ? (
    <Icon name="radio-button-checked" tone="primary" />
  ) : (
    <Icon name="radio-button-unchecked" tone="quiet" />
  );
}
