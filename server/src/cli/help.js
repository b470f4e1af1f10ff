export const HELP = `Usage: lead-capture-crm [command]

Commands:
  start [--no-app]          Start the server (the default). --no-app leaves out the browser app.
  backup <file> [--force]   Write all data to one file. --force replaces an existing file.
  restore <file> [--force] [--move]
                            Load a backup, and end every session. --force replaces the data that
                            is there. --move keeps the sessions, for a move to another engine.
  reset-password <e-mail>   Print a one-time code with which that person sets a new password.
  organisations             List the organisations, largest first.
  remove-organisation <id> --force
                            Erase an organisation with all its records.

Settings, as environment variables:
  PORT                The port to listen on. Default 4000.
  HOST                The address to listen on. Default 127.0.0.1; use 0.0.0.0 for phones.
  DATA_DIR            The embedded database's folder. Default ~/.lead-capture-crm/data.
  DATABASE_URL        A PostgreSQL database to use instead: postgres://user:password@host/name
  TLS_CERT, TLS_KEY   The PEM files of a certificate and its key, to serve HTTPS.
  TRUST_PROXY         The number of proxies in front of the server, or their addresses.
  NEW_ORGANISATIONS   open or closed: whether anyone may create one. Default open.
  ORGANISATION_MB     The storage limit of each organisation. Default 5000.
  DISK_RESERVE_MB     The free space that cards and backups leave on the embedded database's disk.
                      Default a tenth of the disk, from 100 to 1024.
  DAILY_BACKUPS       How many daily backups of the embedded database to keep. Default 3.
  SIGN_UPS_PER_HOUR   How many sign-ups one network address may make. Default 2000.
  REQUEST_SECONDS     How long a request may take to arrive. Default 130.
  LOG_LEVEL           debug, info, warn, error or silent. Default info.`;
