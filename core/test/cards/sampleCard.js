import { readFileSync, readdirSync } from 'node:fs';

const SAMPLES = new URL('samples/', import.meta.url);
const LINE_HEIGHT = 30;
const COLUMN_WIDTH = 800;

/**
 * Lays out an invented card. Each row is a line of text, which may start with its type size, as in
 * "2x ACME". An empty row is a gap, and a row of "---" starts the next column.
 */
export function linesOf(sketch) {
  const lines = sketch.split('---').flatMap((column, columnIndex) => {
    let y = 0;
    return column.split('\n').flatMap((row) => {
      const [, scale = 1, text] = /^\s*(?:([\d.]+)x )?(.*)$/.exec(row);
      const h = LINE_HEIGHT * scale;
      const box = { x: columnIndex * COLUMN_WIDTH, y, w: text.length * h * 0.5, h };
      y += text ? h + 6 : 2 * LINE_HEIGHT;
      return text ? [{ text, box }] : [];
    });
  });
  return lines.sort((a, b) => a.box.y - b.box.y);
}

/** Reads a file of samples: sketches, each followed by "=> name | company | title | …". */
function samplesIn(text) {
  return [...text.matchAll(/^# (.+)\n([^#][\s\S]*?)\n=>(.*)$/gm)].map(
    ([, about, sketch, answer]) => {
      const [name, company, job_title, email, phone, website] = answer.split('|');
      const fields = Object.entries({ name, company, job_title, email, phone, website })
        .map(([field, value = '']) => [field, value.trim()])
        .filter(([, value]) => value);
      return { about, lines: linesOf(sketch), expected: Object.fromEntries(fields) };
    },
  );
}

export const sampleCards = readdirSync(SAMPLES).flatMap((file) =>
  samplesIn(readFileSync(new URL(file, SAMPLES), 'utf8')),
);

/** The parsed fields with the two parts of the name as one. */
export function withFullName({ first_name, last_name, ...others }) {
  const name = [first_name, last_name].filter(Boolean).join(' ');
  return name ? { name, ...others } : others;
}

export const vCard = (version, ...lines) =>
  ['BEGIN:VCARD', `VERSION:${version}`, ...lines, 'END:VCARD'].join('\r\n');
