import { fork } from 'node:child_process';
import { once } from 'node:events';
import { scene } from '../support/scenes';

for (const language of ['en', 'es'])
  scene(`each scheduled mail, and unsubscribing, in ${language}`, async ({ page, capture }) => {
    const [pages] = await once(
      fork('test/support/sampleMail.ts', [language], { execArgv: ['--import', 'tsx'] }),
      'message',
    );
    for (const [name, html] of Object.entries(pages)) {
      await page.setContent(html);
      await capture(`mail-${language}-${name}`);
    }
  });
