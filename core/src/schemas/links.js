import { dialledDigits } from './phone.js';

const HOST_AND_PATH = /^[^\s/:@?#\\.]+\.[^\s/:@?#\\]+(?::\d+)?(?:[/?#]\S*)?$/;

/** An http or https address for what was typed as a website, or null. */
export function websiteLink(website) {
  const [, scheme = 'https', rest] = /^(?:(https?):\/\/)?([^]*)$/i.exec((website ?? '').trim());
  return HOST_AND_PATH.test(rest) ? `${scheme.toLowerCase()}://${rest}` : null;
}

export const emailLink = (email) => `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;

/** A number that could not be placed in a country is dialled as it was typed. */
export function phoneLink({ phone, phone_norm }) {
  const dialled = dialledDigits(phone);
  return `tel:${phone_norm === `+${dialled}` ? dialled : phone_norm}`;
}
