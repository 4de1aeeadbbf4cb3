import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import createSimulatedPhone from "../../../dev/standIns/simulatedPhone.js";
import createStore from "../../../gallery/storage/store.js";

async function openStore(phone) {
  const { storage, clock } = phone.launch();
  const store = createStore(storage.open("test"), clock);
  const tables = {
    wide: store.table("wide"),
    narrow: store.table("narrow", { perRow: 4 }),
    notes: store.documents("notes"),
    prefs: store.record("prefs", { colour: "cream" })
  };
  await store.open();
  await store.loadAll();
  return { store, ...tables };
}

test("any run of changes, failed saves and restarts leaves what a plain map would hold", async () => {
  const edit = fc.tuple(fc.constantFrom("wide", "narrow"), fc.nat(3000), fc.option(fc.jsonValue()));
  const step = fc.record({ edits: fc.array(edit), fails: fc.boolean(), restarts: fc.boolean() });
  const property = fc.asyncProperty(fc.array(step), async (steps) => {
    const phone = createSimulatedPhone();
    const model = { wide: new Map(), narrow: new Map() };
    let opened = await openStore(phone);
    for (const { edits, fails, restarts } of steps) {
      if (fails) phone.faults.failNext("storage.setMany");
      const saving = opened.store.change((draft) => {
        for (const [name, id, value] of edits) draft.set(opened[name], id, value);
      });
      await saving.catch((error) => assert.equal(error.code, "save_failed"));
      phone.faults.clear();
      for (const [name, id, value] of fails ? [] : edits) {
        if (value === null) model[name].delete(id);
        else model[name].set(id, JSON.stringify(value));
      }
      if (restarts) opened = await openStore(phone);
      for (const [name, expected] of Object.entries(model)) {
        const held = opened[name].ids().map((id) => [id, JSON.stringify(opened[name].get(id))]);
        assert.deepEqual(new Map(held), expected);
      }
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 40 });
});

test("a change over several tables is one write, and one that throws writes nothing", async () => {
  const phone = createSimulatedPhone();
  const { store, wide, notes, prefs } = await openStore(phone);
  const editAll = (draft) => {
    draft.set(notes, draft.add(wide, "first"), "a long note");
    prefs.patch(draft, { colour: "pink" });
  };

  await assert.rejects(
    store.change((draft) => {
      editAll(draft);
      throw new Error("refused");
    })
  );
  assert.equal(prefs.value.colour, "cream");

  await store.change(editAll);
  assert.equal(phone.calls["storage.setMany"], 1);
  assert.deepEqual([wide.get(0), prefs.value.colour], ["first", "pink"]);
  assert.deepEqual(await notes.read([0, 1]), ["a long note", undefined]);
});

test("an id is never used twice, also after its value is removed and the app restarted", async () => {
  const phone = createSimulatedPhone();
  const first = await openStore(phone);
  const id = await first.store.change((draft) => draft.add(first.wide, "a"));
  await first.store.change((draft) => draft.remove(first.wide, id));
  const second = await openStore(phone);
  assert.equal(await second.store.change((draft) => draft.add(second.wide, "b")), id + 1);
});

test("a database from a later version, or with a broken row, is refused and left as it is", async () => {
  const spoilt = [
    ["manifest", JSON.stringify({ format: 99, lengths: {} }), "newer_format"],
    ["wide/0", "[1,", "storage_unreadable"]
  ];
  for (const [key, value, code] of spoilt) {
    const phone = createSimulatedPhone();
    const { store, wide } = await openStore(phone);
    await store.change((draft) => draft.add(wide, 1));
    phone.storage.setRow("test", key, value);
    const before = phone.dump().storage;
    await assert.rejects(openStore(phone), { code });
    assert.deepEqual(phone.dump().storage, before);
  }
});
