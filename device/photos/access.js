import {
  PermissionStatus,
  getPermissionsAsync,
  presentPermissionsPicker,
  requestPermissionsAsync
} from "expo-media-library";

const PHOTOS_ONLY = ["photo"];

function toLevel({ status, granted, accessPrivileges }) {
  if (granted) return accessPrivileges;
  return status === PermissionStatus.UNDETERMINED ? "undetermined" : "denied";
}

export const access = async () => toLevel(await getPermissionsAsync(false, PHOTOS_ONLY));
export const requestAccess = async () => toLevel(await requestPermissionsAsync(false, PHOTOS_ONLY));
export const hasAccess = async () => (await getPermissionsAsync(false, PHOTOS_ONLY)).granted;

export async function pickMore() {
  if ((await access()) === "limited") await presentPermissionsPicker(PHOTOS_ONLY);
}
