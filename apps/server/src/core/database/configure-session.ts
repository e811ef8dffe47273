import type pg from 'pg';

/**
 * A process that loses power or its network in a transaction would keep its
 * group locked, emergencies included, for the two hours of TCP keepalive.
 */
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

/**
 * Applies the settings that a session pooler refuses as connection parameters.
 * It needs `timeoutMs`, because it runs between the login and the checkout,
 * where no timeout of the pool applies.
 */
export async function configureSession(
  client: pg.ClientBase,
  timeoutMs: number
): Promise<void> {
  let timer: NodeJS.Timeout | undefined;
  const timeout = new Promise((_resolve, reject) => {
    timer = setTimeout(
      () => reject(new Error(`session setup exceeded ${timeoutMs} ms`)),
      timeoutMs
    );
  });
  const query = client.query(
    `set idle_in_transaction_session_timeout = ${IDLE_TRANSACTION_TIMEOUT_MS}`
  );
  await Promise.race([query, timeout]).finally(() => clearTimeout(timer));
}
