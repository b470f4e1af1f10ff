import { openEvent } from './events.js';
import { button, row, screen } from './people.js';

/** Waits for each tile or chart row, by how it is read out: "ROI: 200%", "Won: 1, 50%". */
export async function assertFigures(page, ...phrases) {
  for (const phrase of phrases) await screen(page).getByLabel(phrase, { exact: true }).waitFor();
}

export const overdueTile = (page, count) => button(screen(page), `Overdue follow-ups: ${count}`);

/** From Events. */
export async function openEventReport(page, name) {
  await openEvent(page, name);
  await row(page, 'Event report').click();
}
