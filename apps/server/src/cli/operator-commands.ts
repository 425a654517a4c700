import { EXTEND_TRIAL_COMMAND } from './commands/extend-trial.ts';
import { FINISH_RESTORE_COMMAND } from './commands/finish-restore.ts';
import { LIST_INVOICES_COMMAND } from './commands/list-invoices.ts';
import { LIST_ORGANISATIONS_COMMAND } from './commands/list-organisations.ts';
import { RECORD_PAYMENT_COMMAND } from './commands/record-payment.ts';
import { RESTORE_COMMAND } from './commands/restore.ts';
import { OperatorError, type OperatorCommand } from './operator-command.ts';

/** Each command has its own file under `commands/`. */
const OPERATOR_COMMANDS: OperatorCommand[] = [
  LIST_ORGANISATIONS_COMMAND,
  LIST_INVOICES_COMMAND,
  RECORD_PAYMENT_COMMAND,
  EXTEND_TRIAL_COMMAND,
  RESTORE_COMMAND,
  FINISH_RESTORE_COMMAND,
];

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
