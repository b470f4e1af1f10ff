const STATUSES = ['new', 'contacted', 'qualified', 'won', 'lost'];

const FROM_OPEN = {
  new: ['qualified', 'won', 'lost'],
  contacted: ['qualified', 'won', 'lost'],
  qualified: ['won', 'lost'],
};
const WITH_REOPENING = { ...FROM_OPEN, won: ['contacted'], lost: ['contacted'] };
const ALLOWED = { staff: FROM_OPEN, manager: WITH_REOPENING, organiser: WITH_REOPENING };

const inStatus = (status) => (status === 'won' ? { status, deal_value_cents: 0 } : { status });

/** Every move between two statuses, as the values before and after, and whether `role` may make it. */
export const statusMoves = (role) =>
  STATUSES.flatMap((from) =>
    STATUSES.filter((to) => to !== from).map((to) => ({
      name: `${role}: ${from} to ${to}`,
      from: inStatus(from),
      to: inStatus(to),
      isAllowed: Boolean(ALLOWED[role][from]?.includes(to)),
    })),
  );
