// Keeps Metro running, so that flows see each edit with no export.
import startMetro from "../../../dev/startMetro.js";

for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => process.exit());

const metro = await startMetro();
await metro.build();
console.log(`METRO_URL=${metro.url}`);
