import pino from 'pino';

const STDERR = 2;

/** JSON lines on stderr, which leaves stdout to what the command tells its user. */
export const createLog = (level) =>
  pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
    },
    pino.destination(STDERR),
  );

/** A database's message can quote a row, so only an error's code and place are logged. */
export const describeError = ({ name, code, stack }) => ({
  name,
  code,
  frames: stack?.split('\n').filter((line) => line.startsWith('    at ')),
});
