import pino from 'pino';

const STDERR = 2;
const MOST_UNWRITTEN_BYTES = 1024 * 1024;

// The log may be on the disk that is full. Its lines then wait, and the server goes on.
const destination = () =>
  pino.destination({ dest: STDERR, maxLength: MOST_UNWRITTEN_BYTES }).on('error', () => {});

/** JSON lines on stderr, which leaves stdout to what the command tells its user. */
export const createLog = (level) =>
  pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
    },
    destination(),
  );

/** A database's message can quote a row, so only an error's code and place are logged. */
export const describeError = ({ name, code, stack }) => ({
  name,
  code,
  frames: stack?.split('\n').filter((line) => line.startsWith('    at ')),
});
