import { fstatSync, ftruncateSync, writeSync } from 'node:fs';

/**
 * `npm run` prints a banner first. In a redirected file it would stand before the byte-order mark,
 * and Excel would garble every accent, so a file that holds only that banner is started again.
 */
export function printFile(content: string): void {
  const { env, argv, stdout } = process;
  const command = [env.npm_lifecycle_script, ...argv.slice(2)].join(' ');
  const banner = `\n> ${env.npm_package_name}@${env.npm_package_version} admin\n> ${command}\n\n`;

  const target = fstatSync(stdout.fd);
  if (target.isFile() && target.size === Buffer.byteLength(banner)) {
    ftruncateSync(stdout.fd);
    writeSync(stdout.fd, content, 0);
  } else {
    stdout.write(content);
  }
}
