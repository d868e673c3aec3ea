import { InvalidArgumentError, Option } from 'commander';

export const wholeNumber = (least: number, most: number) => (text: string) => {
  if (/^\d+$/.test(text) && Number(text) >= least && Number(text) <= most) return Number(text);
  throw new InvalidArgumentError(`Give a whole number from ${least} to ${most}.`);
};

export const LOOPBACK = '127.0.0.1';

export const portOption = () =>
  new Option('--port <number>', 'the port to listen on').argParser(wholeNumber(0, 65_535)).default(4000);

export const hostOption = () =>
  new Option('--host <address>', 'the address to listen on; 0.0.0.0 for every network').default(LOOPBACK);
