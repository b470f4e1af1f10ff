@rem The npm scripts start with "exec", or sh would stand between npm and Node and swallow signals.
@rem Windows has no such command, and finds this file instead.
@%*
