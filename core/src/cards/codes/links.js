import { isSocialSite } from '../websites.js';

// A home page, or a page under it with a plain name. A badge's link carries an id.
const PLAIN_URL = /^(?:https?:\/\/|www\.)[a-z0-9.-]+(?:\/[a-z-]{2,12})?\/?$/i;
const BADGE_WORDS = /badge|attendee|visitor|ticket|checkin|\bqr|\bbit\.ly|\btinyurl/i;

export const isWebsiteCode = (code) =>
  PLAIN_URL.test(code) &&
  !BADGE_WORDS.test(code) &&
  !isSocialSite(code) &&
  !/[^/]\/[a-z]*[A-Z]/.test(code);
