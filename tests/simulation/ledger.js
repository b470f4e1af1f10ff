// What users typed. Every value carries a number of its own, so it can be found wherever it ends up.
const FIRST_AMOUNT = 7_000_000;
const NUMBERS = /#(\d+)\.|"deal_value_cents":7(\d{6})\b/g;

/** The numbers of the typed values that occur anywhere in `data`. */
export function numbersIn(data) {
  const text = typeof data === 'string' ? data : JSON.stringify(data ?? null);
  return new Set([...text.matchAll(NUMBERS)].map(([, inText, inAmount]) => +(inText ?? inAmount)));
}

/** What its author can read of an outbox item. */
export const typedIn = ({ payload }) => payload?.changes ?? payload;

export function createLedger() {
  /** By number: `{value, recordId, memberId, isSaved, mayBeGone, corrects}`. */
  const typed = new Map();
  const entriesIn = (data) => [...numbersIn(data)].map((number) => typed.get(number));

  function type(valueOf, recordId, memberId) {
    const value = valueOf(typed.size + 1);
    typed.set(typed.size + 1, { value, recordId, memberId });
    return value;
  }

  return {
    typed,
    captures: [],
    outcomes: [],
    /** The items that users chose to discard. */
    discarded: [],

    /** Gives `text(kind)` and `amount()`, which make up values that `member` types for a record. */
    typingFor: (recordId, member) => ({
      text: (kind) => type((number) => `${kind} #${number}.`, recordId, member.id),
      amount: () => type((number) => FIRST_AMOUNT + number, recordId, member.id),
    }),

    /** A correction goes wherever its follow-up does, as when a merge is undone. */
    corrected: (earlier, value) => (entriesIn(value)[0].corrects = entriesIn(earlier)[0]),

    /** Once the app has said so. */
    saved: (data) => entriesIn(data).forEach((entry) => (entry.isSaved = true)),

    /** Before a user replaces or deletes values that they have in front of them. */
    givenUp: (data) => entriesIn(data).forEach((entry) => (entry.mayBeGone = true)),
  };
}
