import { Command, InvalidArgumentError } from 'commander';
import { listen, stopSignal } from '../../server/src/cli/listen.js';
import { LOOPBACK, portOption } from '../../server/src/cli/options.js';
import { runProgram } from '../../server/src/cli/run.js';
import { buildStandIn, instant, type StandInOptions } from './stand-in.js';

function parseInstant(text: string): Date {
  const { data } = instant.safeParse(text);
  if (data) return data;
  throw new InvalidArgumentError('Give a time such as 2027-03-10T09:00:00+05:30.');
}

async function run(options: StandInOptions & { port: number }): Promise<void> {
  const app = await buildStandIn(options);
  const stopping = stopSignal();
  const port = await listen(app, { host: LOOPBACK, port: options.port });
  console.log(`Stand-in at http://${LOOPBACK}:${port}`);
  await stopping;
  // Requests held by the timeout fault would never finish.
  app.server.closeAllConnections();
  await app.close();
}

await runProgram(new Command('stand-in'), [
  (program) =>
    program
      .description('The real routes and rules over an in-memory database, with fault switches, for tests')
      .addOption(portOption())
      .option('--from <path>', 'load these personnel files in place of the demo department')
      .option('--now <time>', 'start the clock at this ISO 8601 time', parseInstant)
      .action(run),
]);
