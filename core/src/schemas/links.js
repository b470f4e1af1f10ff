import { deliverableForm } from './email.js';
import { dialledDigits, numberToDial } from './phone.js';

const HOST_AND_PATH = /^[^\s/:@?#\\.]+\.[^\s/:@?#\\]+(?::\d+)?(?:[/?#]\S*)?$/;

/** An http or https address for what was typed as a website, or null. */
export function websiteLink(website) {
  const [, scheme = 'https', rest] = /^(?:(https?):\/\/)?([^]*)$/i.exec((website ?? '').trim());
  return HOST_AND_PATH.test(rest) ? `${scheme.toLowerCase()}://${rest}` : null;
}

export const emailLink = (email) =>
  `mailto:${deliverableForm(email).split('@').map(encodeURIComponent).join('@')}`;

/** `country` serves a number that has no `phone_norm`. One that fits no country is dialled as typed. */
export function phoneLink({ phone, phone_norm }, country) {
  const wasPlaced = phone_norm && phone_norm !== `+${dialledDigits(phone)}`;
  return `tel:${wasPlaced ? phone_norm : numberToDial(phone, country)}`;
}
