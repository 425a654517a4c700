import { describe, expect, test } from 'vitest';
import { createBillingUrl, signUpSubscriber } from '../../../test/support/test-billing.ts';
import { addDocument } from '../../../test/support/test-documents.ts';
import { approveLoad, createFleet, signUpBroker } from '../../../test/support/test-fleet.ts';
import {
  closeWeek,
  createRatedFleet,
  PREVIOUS_WEEK,
  registerForHst,
  submitLoadOn,
} from '../../../test/support/test-payroll.ts';
import { LINK_REQUEST_PATH } from '../src/modules/billing/billing-urls.ts';
import { renderPdf } from '../src/pdf/render-pdf.ts';
import { getLatestInvoice, listReceivedEmails } from './support/billing-jobs.ts';
import { fetchCsvRows } from './support/csv-rows.ts';
import { createFrenchClient, FRENCH_HEADERS, replaceNoBreakSpaces } from './support/french.ts';
import { extractPdfPages } from './support/pdf-text.ts';
import { createTestServer } from './support/test-server.ts';
import { fetchZipEntries } from './support/zip-entries.ts';

const server = await createTestServer();

describe('exports', () => {
  const WEEK_PATH = `/payroll/export?weekStart=${PREVIOUS_WEEK}`;

  /** Approves a load with wait time and closes its week in English, then returns the broker's French client. */
  async function createBrokerWithPay() {
    const fleet = await createRatedFleet(server, { basis: 'per_litre', amount: '0.025' });
    await registerForHst(fleet);
    const accessorials = [{ kind: 'wait_time', minutes: 95 }];
    const load = await submitLoadOn(fleet, '2027-01-01', { litres: 44_570, accessorials });
    await approveLoad(fleet, load, { accessorialAmounts: ['50.00'] });
    await closeWeek(fleet);
    return createFrenchClient(fleet.broker);
  }

  async function fetchPayrollPages() {
    const broker = await createBrokerWithPay();
    return extractPdfPages(await broker.fetchBody('GET', `${WEEK_PATH}&format=pdf`));
  }

  test('the payroll PDF has French text, dates and amounts', async () => {
    const [summary, statement] = await fetchPayrollPages();

    expect(summary).toMatch(/^Sommaire de la paie 1 315,60 \$.*28 déc\. 2026 – 3 janv\. 2027.*Page 1 sur 2$/);
    expect(statement).toContain('TVH de 13 % sur 1 164,25 $ 151,35 $');
  });

  test('a statement names an accessorial in French although it was approved in English', async () => {
    const [, statement] = await fetchPayrollPages();

    expect(statement).toContain('44 570 L × 0,025 $ + 50,00 $ Attente, 95 min');
  });

  test('a PDF prints a narrow no-break space as a space', async () => {
    const pdf = await renderPdf({ content: [{ text: 'Péage\u202f: 1\u202f200' }] });

    expect(extractPdfPages(pdf)).toEqual(['Péage : 1 200 Page 1 of 1']);
  });

  test('the payroll CSV has French text under English headers, with decimal points', async () => {
    expect(await fetchCsvRows(await createBrokerWithPay(), `${WEEK_PATH}&format=csv`)).toMatchObject([
      { Type: 'Voyage', Date: '2027-01-01', Litres: '44570', Amount: '1164.25' },
      { Type: 'Total de la semaine', Tax: '151.35', Total: '1315.60' },
    ]);
  });

  test('the QuickBooks CSV translates only the description', async () => {
    expect(await fetchCsvRows(await createBrokerWithPay(), `${WEEK_PATH}&format=quickbooks`)).toMatchObject([
      {
        'Bill Date': '03/01/2027',
        Account: 'Subcontractors',
        'Line Description': expect.stringContaining('Semaine du 28\u00a0déc. 2026'),
        'Line Amount': '1164.25',
        'Line Tax Code': 'HST',
      },
    ]);
  });

  test('the Insights CSV has French headers and names, with decimal points', async () => {
    const path = `/insights/export?firstWeekStart=${PREVIOUS_WEEK}&lastWeekStart=${PREVIOUS_WEEK}`;

    expect(await fetchCsvRows(await createBrokerWithPay(), path)).toContainEqual(
      expect.objectContaining({
        Section: 'Trajet',
        Nom: 'Oakville vers Dixie & Derry, Mississauga',
        Revenus: '1164.25',
      }),
    );
  });

  test('the document archive has French paths', async () => {
    const { broker, truck } = await createFleet(server);
    await addDocument(broker, { truckId: truck.id, documentType: 'insurance' });

    const entries = await fetchZipEntries(createFrenchClient(broker), '/documents/export');

    expect(Object.keys(entries)).toEqual(['Index.pdf', 'Camions/Unité-214/001-Assurance.pdf']);
  });

  test('the document index is French', async () => {
    const { broker } = await createFleet(server);

    const entries = await fetchZipEntries(createFrenchClient(broker), '/documents/export', 'base64');

    const [page] = extractPdfPages(Buffer.from(entries['Index.pdf'], 'base64'));
    expect(page).toMatch(/^Documents de conformité.*Permis de conduire Manquant/);
  });

  test.each(['/account/export', '/organisation/export'])('%s has a French README', async (path) => {
    const entries = await fetchZipEntries(createFrenchClient(await signUpBroker(server)), path);

    expect(entries['README.txt']).toContain('Chaque fichier CSV contient un type de données');
  });
});

describe('pages', () => {
  async function fetchFrenchPage(path, formFields) {
    const options = formFields && { method: 'POST', body: new URLSearchParams(formFields) };
    const response = await fetch(new URL(path, server.url), { headers: FRENCH_HEADERS, ...options });
    return replaceNoBreakSpaces(await response.text());
  }

  test.each([
    ['/auth/link?token=unknown&purpose=sign_in', 'Ce lien a expiré'],
    ['/invite/C4D3PC94', 'Rejoignez votre flotte'],
    ['/invite/x', 'Ce lien d’invitation est incomplet'],
    ['/privacy', 'Avis de confidentialité'],
    ['/delete-account', 'Supprimer votre compte'],
    [LINK_REQUEST_PATH, 'Gérez votre abonnement'],
  ])('%s is French', async (path, title) => {
    const page = await fetchFrenchPage(path);

    expect(page).toContain('<html lang="fr-CA">');
    expect(page).toContain(`<h1>${title}</h1>`);
  });

  test('an unsupported language gets English', async () => {
    const response = await fetch(`${server.url}/privacy`, { headers: { 'accept-language': 'de-DE' } });

    expect(await response.text()).toContain('<html lang="en-CA">');
  });

  test.each([
    ['overview', '149,00 $ par mois, plus taxes'],
    ['plan', 'Chauffeurs, camions et voyages illimités'],
    ['cancel', 'Annuler votre abonnement?'],
    ['invoice', '8 janv. 2027 – 7 févr. 2027'],
  ])('the billing page %j is French', async (pageName, expected) => {
    const broker = await signUpSubscriber(server);
    const { number } = await getLatestInvoice(broker);

    expect(await fetchFrenchPage(`${await createBillingUrl(broker, pageName)}&number=${number}`)).toContain(expected);
  });

  test.each([
    [LINK_REQUEST_PATH, 'Entrez une adresse courriel comme nom@example.com.'],
    ['/delete-account', 'Entrez l’adresse courriel avec laquelle vous vous connectez.'],
    ['/delete-account/code', 'Une erreur est survenue'],
  ])('an invalid address posted to %s gets a French error', async (path, expected) => {
    expect(await fetchFrenchPage(path, { email: 'marc' })).toContain(expected);
  });

  test('the code of a French deletion e-mail leads to a French confirmation', async () => {
    const { driver } = await createFleet(server);
    const { email } = driver.user;
    await fetchFrenchPage('/delete-account', { email });
    const [, emailCode] = listReceivedEmails(driver)[0].subject.match(/^(\d+) est votre code/);

    const page = await fetchFrenchPage('/delete-account/code', { email, emailCode });

    expect(page).toContain('Supprimer mon compte chez Sandhu Petroleum');
  });
});
