const ATTEMPT_LIFE = "1 hour";
const CODE_LIFE = "10 minutes";
const GRANT_LIFE = "10 minutes";
const GUESSES_PER_CODE = 5;

const TABLES = ["sign_in_attempts", "sign_in_codes", "sign_in_grants"];

export function saveAttempt(db, attemptHash, contact) {
  return db.query(
    `INSERT INTO sign_in_attempts (attempt_hash, contact, expires_at)
     VALUES ($1, $2, now() + $3::interval)
     ON CONFLICT (attempt_hash) DO UPDATE
     SET contact = $2, created_at = now(), expires_at = excluded.expires_at`,
    [attemptHash, contact, ATTEMPT_LIFE]
  );
}

export async function contactOfAttempt(db, attemptHash) {
  const { rows } = await db.query(
    "SELECT contact FROM sign_in_attempts WHERE attempt_hash = $1 AND expires_at > now()",
    [attemptHash]
  );
  return rows[0]?.contact;
}

export function saveCode(db, contact, { hash, salt }) {
  return db.query(
    `INSERT INTO sign_in_codes (hash, salt, contact, guesses_left, expires_at)
     VALUES ($1, $2, $3, $4, now() + $5::interval)`,
    [hash, salt, contact, GUESSES_PER_CODE, CODE_LIFE]
  );
}

/** Seconds since the newest code that can still be entered, or Infinity with none. */
export async function ageOfNewestCode(db, contact) {
  const { rows } = await db.query(
    `SELECT date_part('epoch', now() - max(created_at)) AS age FROM sign_in_codes
     WHERE contact = $1 AND guesses_left > 0 AND expires_at > now()`,
    [contact]
  );
  return rows[0].age ?? Infinity;
}

/** Takes a guess from each live code before any is compared, so parallel guesses gain nothing. */
export async function spendGuess(db, contact) {
  const { rows } = await db.query(
    `UPDATE sign_in_codes SET guesses_left = guesses_left - 1
     WHERE hash = ANY (ARRAY(
       SELECT hash FROM sign_in_codes
       WHERE contact = $1 AND guesses_left > 0 AND expires_at > now()
       ORDER BY hash FOR UPDATE
     ))
     RETURNING hash, salt, guesses_left AS "guessesLeft"`,
    [contact]
  );
  return rows;
}

/** Trades a code for a grant and ends the contact's other codes. False if it was used first. */
export async function tradeCode(db, { contact, codeHash, grantHash, attempt }) {
  const { rowCount } = await db.query(
    `WITH used AS (
       DELETE FROM sign_in_codes
       WHERE hash = ANY (ARRAY(
         SELECT hash FROM sign_in_codes WHERE contact = $1 ORDER BY hash FOR UPDATE
       ))
       RETURNING hash
     ), finished AS (
       DELETE FROM sign_in_attempts WHERE attempt_hash = $4
     )
     INSERT INTO sign_in_grants (grant_hash, contact, challenge, redirect_uri, expires_at)
     SELECT $3, $1, $5, $6, now() + $7::interval FROM used WHERE hash = $2`,
    [contact, codeHash, grantHash, attempt.hash, attempt.challenge, attempt.redirectUri, GRANT_LIFE]
  );
  return rowCount > 0;
}

/** The grant's contact, once. */
export async function redeemGrant(db, { grantHash, challenge, redirectUri }) {
  const { rows } = await db.query(
    `DELETE FROM sign_in_grants
     WHERE grant_hash = $1 AND challenge = $2 AND redirect_uri = $3 AND expires_at > now()
     RETURNING contact`,
    [grantHash, challenge, redirectUri]
  );
  return rows[0]?.contact;
}

export async function clearExpiredSignIns(db) {
  for (const table of TABLES) await db.query(`DELETE FROM ${table} WHERE expires_at <= now()`);
}

/** A sign-in begun after the deletion belongs to the next account, and is left to finish. */
export async function eraseSignIns(db, accounts) {
  for (const table of TABLES) {
    await db.query(
      `DELETE FROM ${table} begun
       USING unnest($1::text[], $2::timestamptz[]) AS erased (contact, requested_at)
       WHERE begun.contact = erased.contact AND created_at <= requested_at`,
      [accounts.map(({ contact }) => contact), accounts.map(({ requestedAt }) => requestedAt)]
    );
  }
}
