// The entry point of a pool's child process. It imports the modules that its arguments name, in order.
// With `--import`, every thread that a library starts would load them again.
import process from 'node:process';

for (const moduleUrl of process.argv.slice(2)) {
  await import(moduleUrl);
}
