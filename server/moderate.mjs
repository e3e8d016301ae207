import { readConfig } from './config.mjs';
import { createDatabase } from './database/createDatabase.mjs';
import { createModerationRepository } from './database/createModerationRepository.mjs';
import { reportFatalError } from './reportFatalError.mjs';
import { SIGNAL_ID_PATTERN } from './routes/schemas.mjs';

const USAGE = `Usage: DATABASE_URL=... npm run moderate -- COMMAND

  list               List the signals with unreviewed flags, most flagged first
  restore SIGNAL_ID  Show the signal in the feed and dismiss its flags
  remove SIGNAL_ID   Take the signal out of the feed and the list
  ban SIGNAL_ID      Ban the signal's author and remove all of that author's signals`;

const SIGNAL_COMMANDS = new Map([
  ['restore', { methodName: 'restoreSignal', confirmation: 'Restored signal' }],
  ['remove', { methodName: 'removeSignal', confirmation: 'Removed signal' }],
  ['ban', { methodName: 'banAuthor', confirmation: 'Banned the author of signal' }],
]);

function formatSignal({ id, status, flagCount, createdAt, text }) {
  return [id, status, `flags=${flagCount}`, createdAt.toISOString(), text].join('\t');
}

/** Returns the text to print. */
async function runCommand(repository, commandArguments) {
  const [commandName, signalId] = commandArguments;
  if (commandName === 'list') {
    const signals = await repository.listFlaggedSignals();
    return signals.map(formatSignal).join('\n') || 'No flagged signals';
  }

  const command = SIGNAL_COMMANDS.get(commandName);
  if (!command || commandArguments.length !== 2 || !SIGNAL_ID_PATTERN.test(signalId)) {
    throw new Error(USAGE);
  }
  const isFound = await repository[command.methodName](signalId);
  if (!isFound) {
    throw new Error(`No signal has the ID ${signalId}`);
  }
  return `${command.confirmation} ${signalId}`;
}

let database;
try {
  database = createDatabase({ ...readConfig(process.env), onConnectionError: reportFatalError });
  console.log(await runCommand(createModerationRepository(database), process.argv.slice(2)));
} catch (error) {
  reportFatalError(error);
} finally {
  await database?.close();
}
