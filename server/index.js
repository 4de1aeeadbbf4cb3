import listen from "./http/listen.js";
import createLogger from "./logger.js";
import openService from "./openService.js";
import createHttpSms from "./senders/httpSms.js";
import createSmtpMail from "./senders/smtpMail.js";
import readSettings from "./settings.js";
import createSorter from "./sorter/index.js";

async function start() {
  const { host, port, logLevel, smtp, smsGateway, ...settings } = readSettings(process.env);
  const logger = createLogger({ level: logLevel });
  const service = await openService({
    ...settings,
    mail: smtp && createSmtpMail(smtp),
    sms: smsGateway && createHttpSms(smsGateway),
    sorter: await createSorter(),
    logger
  });
  const listener = await listen(service.app, { host, port }).catch((cause) => {
    throw new Error(`HOST and PORT cannot be listened on: ${cause.message}`);
  });
  return { logger, service, listener };
}

const { logger, service, listener } = await start().catch((error) => {
  console.error(`Sandiq's server cannot start.\n${error.message}`);
  process.exit(1);
});

// Node would print the error's message, which the log must not hold.
process.on("uncaughtException", (failure) => {
  logger.fatal({ failure }, "Crashed");
  process.exit(1);
});

const stopSignal = new Promise((resolve) => process.on("SIGTERM", resolve).on("SIGINT", resolve));
logger.info({ port: listener.port }, "Listening");
await stopSignal;
logger.info("Stopping");
await listener.close();
await service.close();
logger.info("Stopped");
