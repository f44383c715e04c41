import { parseArgs } from 'node:util';

import { z } from 'zod';

import type { AppContext } from '../../context';
import {
  listReports,
  removeContent,
  removeUserData,
  resolveReport,
  showReport,
  suspendUser,
  unsuspendUser,
} from './operatorCommands';

export const USAGE = `Usage: npm run moderate -- <command>

  list [--resolved] [--limit <count>]     List open reports, oldest first (default limit: 50)
  show <report-id> [--save-image <file>]  Print a report with its evidence
  resolve <report-id>                     Close a report
  remove message|post|chat|channel <id>   Delete content for everyone
  remove avatar|account <username>        Delete a user's avatar, or the whole account
  suspend <username> [--remove-content]   Lock a user out; the option also deletes
                                          their messages, channels and avatar
  unsuspend <username>                    End a suspension

The tool reads the same environment variables as the server. A removal cannot be undone.`;

const OPTIONS = {
  help: { type: 'boolean', short: 'h', default: false },
  limit: { type: 'string', default: '50' },
  'remove-content': { type: 'boolean', default: false },
  resolved: { type: 'boolean', default: false },
  'save-image': { type: 'string' },
} as const;

const positionalsSchema = z.union([
  z.tuple([z.literal('list')]),
  z.tuple([z.enum(['show', 'resolve', 'suspend', 'unsuspend']), z.string()]),
  z.tuple([
    z.literal('remove'),
    z.enum(['message', 'post', 'chat', 'channel', 'avatar', 'account']),
    z.string(),
  ]),
]);

/** Resolves to the text to print. */
type Command = (context: AppContext) => Promise<string>;

function parseLimit(input: string): number {
  const { data: limit } = z.coerce.number().int().positive().safeParse(input);
  if (!limit) throw new Error(`--limit must be a positive integer, but is "${input}"`);
  return limit;
}

/** Returns null if the arguments ask for help. Throws if they form no command. */
export function parseCommand(commandArguments: string[]): Command | null {
  const { values, positionals } = parseArgs({
    args: commandArguments,
    options: OPTIONS,
    allowPositionals: true,
  });
  if (values.help || positionals.length === 0) return null;

  const { data: words } = positionalsSchema.safeParse(positionals);
  if (!words)
    throw new Error(`Unknown or incomplete command "${positionals.join(' ')}".\n\n${USAGE}`);

  switch (words[0]) {
    case 'list': {
      const limit = parseLimit(values.limit);
      return context => listReports(context, values.resolved ? 'resolved' : 'open', limit);
    }
    case 'show':
      return context => showReport(context, words[1], values['save-image']);
    case 'resolve':
      return context => resolveReport(context, words[1]);
    case 'remove': {
      const [, kind, target] = words;
      if (kind === 'avatar' || kind === 'account') {
        return context => removeUserData(context, kind, target);
      }
      return context => removeContent(context, kind, target);
    }
    case 'suspend':
      return context =>
        suspendUser(context, words[1], { removesContent: values['remove-content'] });
    case 'unsuspend':
      return context => unsuspendUser(context, words[1]);
  }
}
