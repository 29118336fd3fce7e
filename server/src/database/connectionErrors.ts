/** SQLSTATE: a connection exception, too many connections, and a server that is stopping or starting. */
const SQL_STATE_PATTERN = /^(0800.|53300|57P0[1-3])$/;
const SOCKET_CODE_PATTERN = /^(ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH)/;
/** The errors that pg itself creates have no code. */
const CLIENT_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Query read timeout|Client has encountered a connection error)/;

/** Returns true when a query failed because PostgreSQL is unreachable, so that a retry can succeed. */
export function isConnectionError(error: unknown): boolean {
  if (!(error instanceof Error)) {
    return false;
  }
  const { code = '', syscall = '', message }: NodeJS.ErrnoException = error;
  return (
    ['connect', 'getaddrinfo'].includes(syscall) ||
    SOCKET_CODE_PATTERN.test(code) ||
    SQL_STATE_PATTERN.test(code) ||
    CLIENT_MESSAGE_PATTERN.test(message)
  );
}
