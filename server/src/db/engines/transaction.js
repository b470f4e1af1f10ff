import pLimit from 'p-limit';

/**
 * Runs `work(tx)` in one transaction on a pg client that nothing else is using. `setUp` is SQL that
 * travels with its BEGIN.
 */
export async function runTransaction(client, work, { snapshot = false, setUp = '' } = {}) {
  const enqueue = pLimit(1);
  let open = true;

  const send = (text, params) => enqueue(() => client.query(text, params));

  function sendWhileOpen(text, params) {
    // By now the connection may be running someone else's transaction, with their rights.
    if (!open) throw new Error('This transaction has already ended.');
    return send(text, params);
  }

  function end(command) {
    open = false;
    return send(command);
  }

  const tx = {
    async query(text, params) {
      return (await sendWhileOpen(text, params)).rows;
    },
    async exec(text) {
      return [await sendWhileOpen(text)].flat().at(-1).rows;
    },
  };

  let result;
  try {
    await send(
      `BEGIN ISOLATION LEVEL ${snapshot ? 'REPEATABLE READ' : 'READ COMMITTED'}; ${setUp}`,
    );
    result = await work(tx);
  } catch (error) {
    // A rollback fails only on a lost connection, which has undone the work already.
    await end('ROLLBACK').catch(() => {});
    throw error;
  }

  // After a failed statement PostgreSQL answers COMMIT with a rollback, and reports no error.
  const { command } = await end('COMMIT');
  if (command !== 'COMMIT') {
    const message = 'The transaction was rolled back because one of its statements failed.';
    throw Object.assign(new Error(message), { code: '25P02' });
  }
  return result;
}
