import { FINISH_RESTORE_COMMAND } from './commands/finish-restore.ts';
import { RESTORE_COMMAND } from './commands/restore.ts';
import { OperatorError, type OperatorCommand } from './operator-command.ts';

/** Each command has its own file under `commands/`. */
const OPERATOR_COMMANDS: OperatorCommand[] = [RESTORE_COMMAND, FINISH_RESTORE_COMMAND];

function formatUsage(): string {
  const entries = OPERATOR_COMMANDS.map(({ name, usage, description }) => `  ${name} ${usage}\n      ${description}`);
  return ['Usage: npm run operator -- <command>', ...entries].join('\n\n');
}

export function getOperatorCommand(name: string | undefined): OperatorCommand {
  const command = OPERATOR_COMMANDS.find((candidate) => candidate.name === name);
  if (command === undefined) {
    throw new OperatorError(formatUsage());
  }
  return command;
}
