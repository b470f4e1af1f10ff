const maySharePhoneOnly = ({ cautions }) => cautions.some(({ code }) => code === 'switchboard');

/** The contact that a new lead, saved in spite of `candidates`, belongs to. */
export const contactToLink = (candidates) =>
  candidates.find(
    (candidate) => candidate.record.kind === 'contact' && !maySharePhoneOnly(candidate),
  )?.record;
