const SESSION_LIFE = "365 days";

export async function hasAccount(db, contact) {
  const { rowCount } = await db.query(
    "SELECT FROM accounts WHERE contact = $1 AND deletion_requested_at IS NULL",
    [contact]
  );
  return rowCount > 0;
}

/** A contact's first session creates its account. */
export function openSession(db, { provider, contact, tokenHash }) {
  return db.query(
    `WITH account AS (
       INSERT INTO accounts (provider, contact) VALUES ($1, $2)
       ON CONFLICT (contact) WHERE deletion_requested_at IS NULL DO UPDATE SET provider = $1
       RETURNING id
     )
     INSERT INTO sessions (token_hash, account_id, expires_at)
     SELECT $3, id, now() + $4::interval FROM account`,
    [provider, contact, tokenHash, SESSION_LIFE]
  );
}

/** The account of a live session. Use renews the session, with at most one write a day. */
export async function resumeSession(db, tokenHash) {
  const values = [tokenHash, SESSION_LIFE];
  const { rows } = await db.query({
    name: "resume-session",
    text: `SELECT id, provider, contact, created_at AS "createdAt",
                  expires_at < now() + $2::interval - interval '1 day' AS "isAging"
           FROM sessions JOIN accounts ON id = account_id
           WHERE token_hash = $1 AND expires_at > now() AND deletion_requested_at IS NULL`,
    values
  });
  if (!rows.length) return null;
  const { isAging, ...account } = rows[0];
  if (isAging) {
    await db.query(
      "UPDATE sessions SET expires_at = now() + $2::interval WHERE token_hash = $1",
      values
    );
  }
  return account;
}

export const endSession = (db, tokenHash) =>
  db.query("DELETE FROM sessions WHERE token_hash = $1", [tokenHash]);

export const clearExpiredSessions = (db) =>
  db.query("DELETE FROM sessions WHERE expires_at <= now()");

/** Marks the session's account and ends all its sessions. True if that is done, now or earlier. */
export async function requestDeletion(db, tokenHash) {
  await db.query(
    `WITH marked AS (
       UPDATE accounts SET deletion_requested_at = coalesce(deletion_requested_at, now())
       WHERE id = (SELECT account_id FROM sessions WHERE token_hash = $1 AND expires_at > now())
       RETURNING id
     ), ended AS (
       DELETE FROM sessions WHERE account_id = (SELECT id FROM marked) RETURNING token_hash
     )
     INSERT INTO deletion_receipts SELECT sha256(token_hash) FROM ended`,
    [tokenHash]
  );
  const { rowCount } = await db.query("SELECT FROM deletion_receipts WHERE receipt = sha256($1)", [
    tokenHash
  ]);
  return rowCount > 0;
}

export async function accountsToErase(db) {
  const { rows } = await db.query(
    `SELECT id, contact, deletion_requested_at AS "requestedAt",
            EXISTS (
              SELECT FROM accounts
              WHERE contact = marked.contact AND deletion_requested_at IS NULL
            ) AS "hasSuccessor"
     FROM accounts marked WHERE deletion_requested_at IS NOT NULL`
  );
  return rows;
}

export const eraseAccounts = (db, ids) =>
  db.query("DELETE FROM accounts WHERE id = ANY ($1)", [ids]);
