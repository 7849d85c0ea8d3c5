import { Command, Option } from 'commander';

import { addCompanyCommands } from './companyCommands';
import { addDataCommands } from './dataCommands';
import { addDomainCommands } from './domainCommands';
import { addMemberCommands } from './memberCommands';
import { addModerationCommands } from './moderationCommands';
import type { Project } from './operator';
import type { openProject } from './project';
import { addRequestCommands } from './requestCommands';
import { addStatusCommand } from './statusCommand';
import { addVersionCommand } from './versionCommand';

export function createProgram(open: typeof openProject): Command {
  const program = new Command('npm run admin --')
    .description("The operator's commands. See docs/operating.md.")
    .addOption(
      new Option('--project <id>', 'the Firebase project')
        .env('GOOGLE_CLOUD_PROJECT')
        .makeOptionMandatory(),
    )
    .option('--yes', 'change a live project without asking', false)
    .configureHelp({ showGlobalOptions: true });

  const options = () => program.opts<{ project: string; yes: boolean }>();
  const project: Project = {
    toRead: () => open({ projectId: options().project, needsConsent: false }),
    toChange: () => open({ projectId: options().project, needsConsent: !options().yes }),
  };

  addCompanyCommands(program, project);
  addDomainCommands(program, project);
  addMemberCommands(program, project);
  addRequestCommands(program, project);
  addModerationCommands(program, project);
  addDataCommands(program, project);
  addStatusCommand(program, project);
  addVersionCommand(program, project);
  return program;
}
