import { namespaces, translate } from './index';

/** The user-facing text for `error.code`, from the `errors` object of any namespace. */
export function getErrorMessage({ code }) {
  return translate([`errors.${code}`, 'errors.unknown'], { ns: namespaces });
}
