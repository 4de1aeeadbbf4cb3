import { expect } from "@jest/globals";

export const rejectsWith = (code, promise) =>
  expect(promise).rejects.toMatchObject({ name: "SandiqError", code });

export const bytesOf = (text) => Uint8Array.from(text, (letter) => letter.charCodeAt(0));
export const jpeg = (text) => bytesOf(`\xff\xd8\xff\xe0${text}`);
export const day = (number) => Date.UTC(2026, 0, number);
export const cachedCopies = (phone) => Object.values(phone.dump().caches);
export const promptKinds = (phone) => phone.prompts.shown.map((prompt) => prompt.kind);
export const FIRST_PAGE = { by: "createdAt", offset: 0, limit: 10 };

/** What a subscriber hears while `act` runs. It must hear nothing of a second run, after it ends. */
export async function heardDuring(phone, service, act, actAgain = act) {
  const heard = [];
  const end = service.subscribe((news) => heard.push(news));
  await act();
  await phone.settle();
  end();
  const whileSubscribed = [...heard];
  await actAgain();
  await phone.settle();
  expect(heard).toEqual(whileSubscribed);
  return heard;
}
