import SandiqError from "../../utils/SandiqError.js";

const KEYWORDS = {
  recipes: /recipe|рецепт|retsept|плов/i,
  products: /price|цена|narx/i,
  places: /street|улица|koʻcha/i,
  movies: /film|фильм/i,
  documents: /receipt|чек|chek/i,
  quotes: /quote|цитата|iqtibos/i,
  chats: /hello|привет|salom/i
};

const categoryOf = (text) =>
  Object.keys(KEYWORDS).find((category) => KEYWORDS[category].test(text)) ?? "other";

/** The server for tests of the rules: it sorts by keywords, and can be set to fail or to wait. */
export default function createStandInServer() {
  const contactsByToken = new Map();
  const redirectListeners = new Set();
  let issued = 0;

  const server = {
    /** Who signs in at the next prompt. */
    contact: "owner@example.com",
    /** What the browser does with a prompt's redirect. Return null to dismiss it. */
    onPrompt: (redirect) => redirect,
    /** Awaited before each call is answered, with its name. Throw to fail it. */
    beforeReply: () => {},
    categoryOf,
    sortRequests: [],
    deletedContacts: [],
    promptedUrls: [],
    activeTokens: () => [...contactsByToken.keys()],
    expireSessions: () => contactsByToken.clear(),
    redirect: (redirect) => redirectListeners.forEach((listener) => listener(redirect)),

    failWith(code, details) {
      server.beforeReply = () => {
        if (code) throw new SandiqError(code, details);
      };
    },

    servicesFor({ network }) {
      redirectListeners.clear();

      async function reach(name) {
        if (!(await network.state()).online) throw new SandiqError("unreachable");
        await server.beforeReply(name);
      }

      async function contactOf(token, name) {
        await reach(name);
        if (!contactsByToken.has(token)) throw new SandiqError("unauthorized");
        return contactsByToken.get(token);
      }

      return {
        backend: {
          health: () => reach("health"),
          async account(token) {
            const contact = await contactOf(token, "account");
            return { contact, displayName: contact, provider: "mail", createdAt: "2026-01-01" };
          },
          async sort(token, items) {
            server.sortRequests.push(items);
            await contactOf(token, "sort");
            return items.map(({ id, text }) => ({ id, category: server.categoryOf(text) }));
          },
          async signOut(token) {
            await contactOf(token, "signOut");
            contactsByToken.delete(token);
          },
          async deleteAccount(token) {
            server.deletedContacts.push(await contactOf(token, "deleteAccount"));
          }
        },
        signIn: {
          async begin(language) {
            const state = `state-${++issued}`;
            return { url: `/authorize?${state}&${language}`, state, verifier: `for-${state}` };
          },
          async prompt({ url, state }) {
            server.promptedUrls.push(url);
            return server.onPrompt({ code: server.contact, state });
          },
          subscribe(listener) {
            redirectListeners.add(listener);
            return () => redirectListeners.delete(listener);
          },
          async exchange(attempt, code) {
            await reach("exchange");
            contactsByToken.set(`token-${++issued}`, code);
            return `token-${issued}`;
          }
        }
      };
    }
  };
  return server;
}
