import { afterEach, describe, expect, test, vi } from 'vitest';
import { createBackendBillingService } from '../../apps/mobile/src/adapters/backend-billing-service.ts';
import { systemTransport } from '../../apps/mobile/src/adapters/system-transport.ts';
import { createTestDevice, disposeTestDevices } from '../../apps/mobile/test/support/test-device.ts';
import { createTestServer } from '../../apps/server/test/support/test-server.ts';
import { inviteMember, signUpBroker } from '../support/test-fleet.ts';

const server = await createTestServer();
const broker = await signUpBroker(server);
afterEach(disposeTestDevices);

describe('the billing service', () => {
  async function createBillingService(client) {
    const device = createTestDevice(server);
    await device.signIn(client);
    const { inAppBrowser } = device.services;
    return { device, inAppBrowser, billingService: createBackendBillingService(device.account.api, inAppBrowser) };
  }

  test('returns the server’s status', async () => {
    const { billingService } = await createBillingService(broker);

    expect(await billingService.getStatus()).toMatchObject({ subscriptionStatus: 'trial' });
  });

  test.each([
    ['startSubscription', '/billing/plan'],
    ['manageSubscription', '/billing/overview'],
  ])('%s opens %s', async (methodName, expectedPath) => {
    const { billingService, inAppBrowser } = await createBillingService(broker);

    await billingService[methodName]();

    expect(inAppBrowser.openedUrls.map((url) => new URL(url).pathname)).toEqual([expectedPath]);
  });

  test('passes on the server’s refusal, and opens nothing', async () => {
    const { billingService, inAppBrowser } = await createBillingService(await inviteMember(broker, 'driver'));

    await expect(billingService.startSubscription()).rejects.toMatchObject({ code: 'NOT_PERMITTED' });
    expect(inAppBrowser.openedUrls).toEqual([]);
  });

  test('reports a missing connection', async () => {
    const { billingService, device } = await createBillingService(broker);
    device.network.setAirplaneMode(true);

    await expect(billingService.manageSubscription()).rejects.toMatchObject({ code: 'NETWORK_UNAVAILABLE' });
  });
});

describe('the transport', () => {
  function openSocket(path, firstMessage) {
    const handlers = { onOpen: () => socket.send(JSON.stringify(firstMessage)), onMessage: vi.fn(), onClose: vi.fn() };
    const socket = systemTransport.openSocket(`${server.url.replace('http', 'ws')}${path}`, handlers);
    return { socket, ...handlers };
  }

  test('resolves a request that the server refuses', async () => {
    expect((await systemTransport.fetch(`${server.url}/sync/changes`, {})).status).toBe(401);
  });

  test('rejects an aborted request', async () => {
    const request = systemTransport.fetch(`${server.url}/health`, { signal: AbortSignal.abort() });

    await expect(request).rejects.toMatchObject({ name: 'AbortError' });
  });

  test('delivers a socket message as text', async () => {
    const { socket, onMessage } = openSocket('/chat', {
      type: 'authenticate',
      accessToken: broker.session.accessToken,
    });

    await expect.poll(() => onMessage).toHaveBeenCalledWith('{"type":"ready"}');
    socket.close();
  });

  test('reports the server’s close code', async () => {
    const { onClose } = openSocket('/chat', { type: 'authenticate', accessToken: 'expired' });

    await expect.poll(() => onClose).toHaveBeenCalledWith(4401);
  });

  test('reports a failed handshake as a close', async () => {
    const { onClose } = openSocket('/missing');

    await expect.poll(() => onClose).toHaveBeenCalledWith(1006);
  });
});
