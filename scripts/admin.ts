import { Refusal } from '@/core/refusal';

import { createProgram } from './admin/program';
import { openProject } from './admin/project';
import { printable } from './admin/terminal';

const program = createProgram(openProject);

program.parseAsync().catch((error: unknown) => {
  if (error instanceof Refusal) program.error(printable(error.message));
  throw error;
});
