import type { LaunchOptions } from '@playwright/test';

import { findChromium } from '../../../scripts/shell/programs';

export function chromiumOptions(): LaunchOptions {
  return { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] };
}
