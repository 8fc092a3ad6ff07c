import type { BrowserContext } from '@playwright/test';

/** Adds to `problems` each uncaught error, breach of the content security policy and request to a third party. */
export async function guardContext(context: BrowserContext, appUrl: string, problems: string[]) {
  const report = (problem: string) => problems.push(problem);
  context.on('weberror', (event) => report(`Uncaught error: ${event.error().stack || event.error().message}`));
  context.on('request', (request) => {
    const { protocol, hostname } = new URL(request.url());
    if (protocol.startsWith('http') && hostname !== new URL(appUrl).hostname) {
      report(`Third-party request: ${request.url()}`);
    }
  });
  await context.exposeFunction('reportToTest', report);
  await context.addInitScript(`addEventListener('securitypolicyviolation', (event) => reportToTest(
    'Content security policy: ' + event.violatedDirective + ' blocked ' + event.blockedURI +
    ' at ' + event.sourceFile + ':' + event.lineNumber + ':' + event.columnNumber));`);
}
