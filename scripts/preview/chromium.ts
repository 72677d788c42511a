import which from 'which';

export function findChromiumPath(): string {
  return process.env.CHROMIUM_PATH ?? which.sync('chromium');
}
