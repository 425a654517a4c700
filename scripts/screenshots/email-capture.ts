import type { ScenarioContext } from './scenario.ts';

/** Replaces the current page with the newest e-mail that the server sent, and captures it. */
export async function captureLastEmail({ phone, server, captureScreen }: ScenarioContext, name: string): Promise<void> {
  const email = server.mailer.sentEmails.at(-1);
  if (email === undefined) {
    throw new Error(`The server sent no e-mail before capture name=${name}`);
  }
  await phone.page.goto('about:blank');
  await phone.page.setContent(email.html);
  await captureScreen(name);
}
