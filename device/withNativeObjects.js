const inUse = new Set();

async function attempt(work) {
  const held = [];
  inUse.add(held);
  try {
    return await work((object) => {
      held.push(object);
      return object;
    });
  } finally {
    inUse.delete(held);
  }
}

/**
 * Android can collect a native object that a call is still to use, and then refuses the call before
 * it acts. `work` passes such objects through `hold`, and is tried once more if that was not enough.
 */
export default async function withNativeObjects(work) {
  try {
    return await attempt(work);
  } catch (error) {
    if (!/already released/i.test(error.message)) throw error;
    return attempt(work);
  }
}
