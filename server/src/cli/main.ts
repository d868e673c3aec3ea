#!/usr/bin/env node
import { Command } from 'commander';
import { version } from '../package.js';
import { registerClerk } from './clerk.js';
import { registerCodes } from './codes.js';
import { registerDemo } from './demo.js';
import { registerImport } from './import.js';
import { registerReassign } from './reassign.js';
import { registerReports } from './reports.js';
import { runProgram } from './run.js';
import { registerServe } from './serve.js';

const program = new Command('employee-records')
  .description("Service book, leave and tours: the department's server and its office commands")
  .version(version);

await runProgram(program, [
  registerDemo,
  registerServe,
  registerCodes,
  registerImport,
  registerReports,
  registerReassign,
  registerClerk,
]);
