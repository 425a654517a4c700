import type { BillingLink, BillingPage, BillingStatus } from '@fuel-fleet/domain/billing';
import type { ApiClient } from '../data/api/api-client.ts';
import type { BillingService } from '../services/billing-service.ts';
import type { InAppBrowser } from '../services/in-app-browser.ts';

export function createBackendBillingService(api: ApiClient, inAppBrowser: InAppBrowser): BillingService {
  async function openPage(page: BillingPage): Promise<void> {
    const { url } = await api.sendRequest<BillingLink>('POST', '/billing/links', { body: { page } });
    await inAppBrowser.openUrl(url);
  }

  return {
    getStatus: () => api.sendRequest<BillingStatus>('GET', '/billing/status'),
    startSubscription: () => openPage('plan'),
    manageSubscription: () => openPage('overview'),
  };
}
