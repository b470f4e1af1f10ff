import { mapValues } from '../../objects.js';
import { confidenceIn } from '../confidence.js';
import { doubtAboutEmail, doubtAboutWebsite, hasLostEmail } from './addresses.js';
import { doubtAboutCompany, doubtAboutName } from './identity.js';
import { doubtAboutPhone, hasLostPhone } from './numbers.js';
import { unconfirmedParts } from './confirmation.js';
import { found } from '../text.js';

// A wrong address or number loses the lead, so these are held to more.
const SURE = { email: 0.95, phone: 0.95 };
const SURE_ENOUGH = 0.5;

const CHECKS = {
  first_name: doubtAboutName,
  last_name: doubtAboutName,
  company: doubtAboutCompany,
  email: doubtAboutEmail,
  phone: doubtAboutPhone,
  website: doubtAboutWebsite,
};

/** For each field that the user should check, the reason. */
export function doubtsAbout(values, card) {
  const doubts = mapValues(values, (value, field) => {
    if (value.rival) return `The ${value.rival} on the card is spelt differently.`;
    const isFaint = unconfirmedParts(value.text, card).some(
      (part) => confidenceIn(part, value.lines) < (SURE[field] ?? SURE_ENOUGH),
    );
    return CHECKS[field]?.(value, card, values) || (isFaint && 'This was hard to read.');
  });
  return found({
    email:
      !values.email &&
      hasLostEmail(card) &&
      'The card seems to have an address that could not be read.',
    phone:
      !values.phone &&
      hasLostPhone(card) &&
      'The card seems to have a number that could not be read.',
    ...doubts,
  });
}
