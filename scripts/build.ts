import { ensureServerJar } from './build/server-jar';
import { ensureWebApp } from './build/web-app';
import { runCommand } from './shell/command';

runCommand(async () => {
  console.log(`Server:  ${await ensureServerJar()}`);
  console.log(`Web app: ${await ensureWebApp()}`);
});
