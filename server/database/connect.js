import pg from "pg";
import { ApiError } from "../errors.js";

// SQLSTATEs of a database that is out of reach, read-only, full or shutting down.
const OUTAGE = /^(08|25006|28|3D|53|55|57|58)/;

const isOutage = (error) => !(error instanceof pg.DatabaseError) || OUTAGE.test(error.code);

/** A pool whose queries reject `unavailable` while the database is down or silent. */
export default function connect(databaseUrl, { connections, timeout, logger }) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    application_name: "sandiq",
    max: connections,
    keepAlive: true,
    connectionTimeoutMillis: timeout,
    query_timeout: timeout
  });
  pool.on("error", (failure) => logger.warn({ failure }, "An idle database connection was lost"));

  return {
    async query(statement, values) {
      try {
        return await pool.query(statement, values);
      } catch (cause) {
        throw isOutage(cause) ? new ApiError("unavailable", { cause }) : cause;
      }
    },
    close: () => pool.end()
  };
}
