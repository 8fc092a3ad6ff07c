import { SetupError } from '../shell/command';
import { expoEnvironment, packageProgram, runProgram } from '../shell/programs';

/** Exports an Expo project with no server address built in, so that a web app calls the server that served it. */
export async function exportBundles(
  projectDir: string,
  platform: 'ios' | 'android' | 'web',
  outputDir: string,
  flags: string[] = [],
): Promise<void> {
  const exported = await runProgram(
    packageProgram('expo'),
    ['export', '--platform', platform, ...flags, '--output-dir', outputDir],
    {
      cwd: projectDir,
      env: expoEnvironment({ NODE_ENV: 'production', EXPO_PUBLIC_SERVER_URL: undefined }),
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  if (!exported) throw new SetupError(`The ${platform} bundle did not build: see Expo’s message above.`);
}
