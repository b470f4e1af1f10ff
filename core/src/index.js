export { runItem, subjectsOf } from './actions/index.js';
export { dealCurrency } from './actions/leadRules.js';
export { changesIdentity, newPerson, sameValue } from './actions/revise.js';
export { Rows } from './actions/rows.js';
export { timelineEntry } from './actions/timeline.js';
export { groupOf, timesOf } from './actions/times.js';
export { parseCard, parseContactCode, readScan } from './cards/index.js';
export * from './duplicates/index.js';
export { activeEvent } from './leads/activeEvent.js';
export { canConvert, canRefile } from './leads/conversion.js';
export * from './leads/status.js';
export { LIMITS } from './limits.js';
export * from './protocol.js';
export * from './refusal.js';
export * from './schemas/account.js';
export { isDay, localDay } from './schemas/days.js';
export { deliverableForm, normaliseEmail } from './schemas/email.js';
export { eventFields, readEvent } from './schemas/event.js';
export { isId, isObject, uniqueIgnoringCase } from './schemas/fields.js';
export { originOf, readFollowUp } from './schemas/followUp.js';
export { emailLink, phoneLink, websiteLink } from './schemas/links.js';
export { editableAmount, formatAmount, parseAmount } from './schemas/money.js';
export { IDENTITY_FIELDS, KINDS, personFields, readPerson } from './schemas/person.js';
export { dialledDigits, isCountry, needsCountryCode, normalisePhone } from './schemas/phone.js';
export {
  cleanLine,
  digitsOf,
  foldAccents,
  foldSpelling,
  fullName,
  plainLine,
} from './schemas/text.js';
export { numberPatterns, searchableDigits } from './search/numbers.js';
export { foldForSearch, searchableWords, wordPatterns } from './search/words.js';
export { FOLLOW_UP_TYPES } from './tables/history.js';
export * from './tables/index.js';
export * from './team/roles.js';
export { holdersOf, sightOf } from './team/sight.js';
