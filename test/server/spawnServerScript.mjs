import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

/** Runs `server/<fileName>` in a child process, with `environment` added to the current one. */
export function spawnServerScript(fileName, { commandArguments = [], environment }) {
  const scriptPath = fileURLToPath(new URL(`../../server/${fileName}`, import.meta.url));
  const child = spawn(process.execPath, [scriptPath, ...commandArguments], {
    env: { ...process.env, ...environment },
  });
  let stdout = '';
  child.stdout.setEncoding('utf8').on('data', data => {
    stdout += data;
  });
  const result = Promise.all([once(child, 'close'), text(child.stderr)]).then(
    ([[exitCode], stderr]) => ({ exitCode, stdout, stderr }),
  );

  return {
    waitForExit: () => result,

    async waitForOutput(pattern) {
      while (!pattern.test(stdout)) {
        const { stderr } = await Promise.race([once(child.stdout, 'data'), result]);
        if (stderr !== undefined) {
          throw new Error(`${fileName} exited before printing ${pattern}: ${stderr}`);
        }
      }
      return stdout.match(pattern);
    },

    terminate() {
      child.kill('SIGTERM');
      return result;
    },
  };
}
