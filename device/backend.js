import axios from "axios";
import { MINUTE, SECOND } from "../constants/time.js";
import SandiqError from "../utils/SandiqError.js";

const TIMEOUT = 20 * SECOND;
const HEALTH_TIMEOUT = 8 * SECOND;

// The axios error is left behind: it holds the token and the request's text.
function explain({ response }) {
  if (!response || response.status >= 500) return new SandiqError("unreachable");
  if (response.status === 401) return new SandiqError("unauthorized");
  if (response.status !== 429) return new SandiqError("refused", { reason: response.data?.error });
  const retryAfter = Number(response.headers["retry-after"]) * SECOND || MINUTE;
  return new SandiqError("rate_limited", { retryAfter });
}

export default function createBackend(serverUrl) {
  const client = axios.create({ baseURL: serverUrl, timeout: TIMEOUT });
  client.interceptors.response.use(
    (response) => response.data,
    (error) => Promise.reject(explain(error))
  );
  const as = (token) => ({ headers: { Authorization: `Bearer ${token}` } });

  return {
    health: () => client.get("/health", { timeout: HEALTH_TIMEOUT }),
    account: (token) => client.get("/account", as(token)),
    sort: (token, items) => client.post("/sort", items, as(token)),
    signOut: (token) => client.delete("/auth/session", as(token)),
    deleteAccount: (token) => client.delete("/account", as(token))
  };
}
