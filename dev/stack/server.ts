import { ensureServerJar } from '../../scripts/build/server-jar';
import { serverCommand } from '../../scripts/shell/server-command';
import { LOOPBACK } from './ports';
import { startService, type Service } from './service';

/** The server's environment variables. */
export type ServerSettings = Record<string, string | undefined>;

export interface LaunchOptions {
  /** Runs with the production compiler, which starts slower and ends up faster. */
  fullSpeed?: boolean;
  /** A command that the server's own is appended to, such as one that sets a limit. */
  wrapper?: string[];
  onOutput?(text: string): void;
}

/** Starts the real server. It inherits no setting, so a developer's production values cannot reach it. */
export async function launchServer(settings: ServerSettings, options: LaunchOptions = {}): Promise<Service> {
  const javaOptions = options.fullSpeed ? [] : ['-XX:TieredStopAtLevel=1'];
  const jar = process.env.SERVER_JAR || (await ensureServerJar());
  return startService({
    name: 'The server',
    command: [...(options.wrapper ?? []), ...serverCommand(jar, javaOptions)],
    env: {
      PATH: process.env.PATH,
      HOST: LOOPBACK,
      SMTP_TLS: 'off',
      MAIL_FROM: 'tracker@example.com',
      // Tests all come from one address, and far faster than a person.
      CLIENT_ATTEMPTS_PER_HOUR: '1000000',
      ACCOUNT_REQUESTS_PER_MINUTE: '1000000',
      ...settings,
    },
    readyUrl: `http://${LOOPBACK}:${settings.PORT}/health`,
    onOutput: options.onOutput,
  });
}
