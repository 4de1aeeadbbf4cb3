const USAGE = {
  read: "read FOLDER",
  sort: "sort FILE",
  search: "search FILE QUERY..."
};

const [command, ...operands] = process.argv.slice(2);

try {
  if (!Object.hasOwn(USAGE, command) || operands.length < USAGE[command].split(" ").length - 1) {
    throw new Error(`Usage: npm run --silent try -- ${Object.values(USAGE).join(" | ")}`);
  }
  const { default: run } = await import(`./${command}.js`);
  for await (const result of run(...operands)) console.log(JSON.stringify(result));
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
