import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

export const MAIN = fileURLToPath(new URL('../cli/main.ts', import.meta.url));

/** The real `serve` command in a process of its own, on a free loopback port. */
export async function startServerProcess(environment: NodeJS.ProcessEnv, args: string[] = [], cwd?: string) {
  const child = spawn(process.execPath, [MAIN, 'serve', ...args], {
    cwd,
    env: { ...process.env, PORT: '0', LISTEN: '127.0.0.1', ...environment },
  });
  const exitCode = once(child, 'close').then(([code]) => code as number | null);
  let output = '';

  const url = await new Promise<string>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr])
      stream.on('data', (text: Buffer) => {
        output += text.toString();
        const address = /Ready at (\S+) /.exec(output)?.[1];
        if (address) resolve(address);
      });
    void exitCode.then(() => reject(new Error(`The server stopped: ${output}`)));
  });

  const stop = (signal: NodeJS.Signals = 'SIGTERM') => {
    child.kill(signal);
    return exitCode;
  };
  return { url, pid: child.pid, stop, output: () => output };
}
