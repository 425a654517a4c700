import type { AuthResponse } from '@fuel-fleet/domain/auth';
import type { PushNotification } from '@fuel-fleet/domain/push';
import { useEffect, useState, type ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import type { PushControlMessage } from './push-controls.ts';
import { isSwitchOn, setSwitch, SWITCH_LABELS, type SwitchName } from './switches.ts';

const POLL_INTERVAL_MS = 2000;
const SUBSCRIPTION_STATUSES = ['trial', 'active', 'past_due', 'canceled'];

/** Polls a list that one of the server's fakes has recorded, and returns it newest first. */
function useRecordedItems<Item>(path: string): Item[] {
  const [items, setItems] = useState<Item[]>([]);
  useEffect(() => {
    async function fetchItems(): Promise<void> {
      const response = await fetch(`/api/dev/${path}`);
      setItems(((await response.json()) as Item[]).reverse());
    }
    const timer = setInterval(() => void fetchItems(), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [path]);
  return items;
}

async function setSubscription(subscriptionStatus: string): Promise<void> {
  const session = JSON.parse(sessionStorage.getItem('secure:session') ?? 'null') as AuthResponse | null;
  await fetch(`/api/dev/organisations/${session?.user.orgId}/subscription`, {
    method: 'PUT',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ subscriptionStatus, trialDaysLeft: subscriptionStatus === 'trial' ? 5 : 0 }),
  });
}

function postToPhone(message: PushControlMessage): void {
  document.querySelector('iframe')?.contentWindow?.postMessage(message, location.origin);
}

function Panel(): ReactNode {
  const emails = useRecordedItems<{ to: string; subject: string; text: string }>('emails');
  const pushes = useRecordedItems<PushNotification & { token: string }>('pushes');
  return (
    <>
      <h2>Phone</h2>
      {(Object.keys(SWITCH_LABELS) as SwitchName[]).map((name) => (
        <label key={name}>
          <input
            type="checkbox"
            defaultChecked={isSwitchOn(name)}
            onChange={(event) => setSwitch(name, event.target.checked)}
          />{' '}
          {SWITCH_LABELS[name]}
        </label>
      ))}
      <p>Reload the page to restart the app. Open a second tab to be a second user.</p>
      <h2>Subscription of the signed-in fleet</h2>
      {SUBSCRIPTION_STATUSES.map((status) => (
        <button key={status} onClick={() => void setSubscription(status)}>
          {status}
        </button>
      ))}
      <h2>Pushes</h2>
      {pushes.map((push, index) => (
        <article key={index}>
          <b>{push.title}</b>
          {`\nTo ${push.token}\n\n${push.body}\n`}
          <button onClick={() => postToPhone({ action: 'receivePush', push })}>Receive on this phone</button>{' '}
          <button onClick={() => postToPhone({ action: 'tapPush', push })}>Tap</button>
        </article>
      ))}
      <h2>E-mails</h2>
      {emails.map((email, index) => (
        <article key={index}>
          <b>{email.subject}</b>
          {`\nTo ${email.to}\n\n${email.text}`}
        </article>
      ))}
    </>
  );
}

createRoot(document.getElementById('panel') as HTMLElement).render(<Panel />);
