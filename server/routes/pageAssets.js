import path from "node:path";
import { fileURLToPath } from "node:url";
import express from "express";

const folderOf = (file) => path.dirname(fileURLToPath(import.meta.resolve(file)));
const serve = (file, maxAge) =>
  express.static(folderOf(file), { maxAge, index: false, redirect: false });

/** The fonts are served from here, so that signing in calls no one else. */
export default function pageAssetRoutes() {
  return express
    .Router()
    .use("/inter", serve("@fontsource-variable/inter", "30d"))
    .use("/caveat", serve("@fontsource/caveat", "30d"))
    .use(serve("../page/assets/page.css", "10m"));
}
