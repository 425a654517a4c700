import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createFleet, inviteMember } from '../../../test/support/test-fleet.ts';
import { addExpense, buildExpense } from '../../../test/support/test-insights.ts';
import { createRepairFleet } from '../../../test/support/test-repairs.ts';
import { buildJpeg } from './support/test-images.ts';
import { createTestServer } from './support/test-server.ts';

const server = await createTestServer();

async function uploadPhoto(client) {
  const { path } = await client.fetchBody('PUT', `/files/${randomUUID()}`, await buildJpeg());
  return path;
}

test('an expense needs only a category, an amount and a date', async () => {
  const fleet = await createFleet(server);

  const expense = await addExpense(fleet, { category: 'Yard rent', amount: '1200.5' });

  expect(expense).toMatchObject({ type: 'expense', category: 'Yard rent', amount: '1200.50', truckId: null });
  expect(await fleet.broker.pullRecords('expense')).toEqual([expense]);
});

test('a retry with the same id creates one expense', async () => {
  const fleet = await createFleet(server);
  const id = randomUUID();
  await addExpense(fleet, { id });

  await addExpense(fleet, { id });

  expect(await fleet.broker.pullRecords('expense')).toHaveLength(1);
});

test.each([
  ['amount', '0', 'EXPENSE_AMOUNT_ZERO'],
  ['amount', '-5', 'AMOUNT_INVALID'],
  ['category', ' ', 'REQUIRED'],
  ['date', '2027-02-30', 'DATE_INVALID'],
  ['truckId', '00000000-0000-4000-8000-000000000000', 'REFERENCE_NOT_FOUND'],
])('%s=%j is refused as %s', async (field, value, code) => {
  const { broker } = await createFleet(server);

  const response = await broker.sendRequest('POST', '/expenses', buildExpense({ [field]: value }));

  expect(response).toMatchObject({ statusCode: 422, body: { fieldErrors: { [field]: code } } });
});

describe('access', () => {
  test.each(['driver', 'mechanic'])('a %s can neither read nor write an expense', async (role) => {
    const fleet = await createFleet(server);
    const member = await inviteMember(fleet.broker, role);
    const { id, receiptPath } = await addExpense(fleet, { receiptPath: await uploadPhoto(fleet.broker) });

    expect(await member.pullRecords('expense')).toEqual([]);
    expect((await member.sendRequest('GET', `/${receiptPath}`)).statusCode).toBe(404);
    expect((await member.sendRequest('POST', '/expenses', buildExpense())).statusCode).toBe(403);
    expect((await member.sendRequest('DELETE', `/expenses/${id}`)).statusCode).toBe(403);
  });

  test('another organisation cannot change an expense', async () => {
    const fleet = await createFleet(server);
    const otherFleet = await createFleet(server);
    const expense = await addExpense(fleet);

    const editResponse = await otherFleet.broker.sendRequest('PUT', `/expenses/${expense.id}`, buildExpense());
    await addExpense(otherFleet, { id: expense.id, amount: '1.00' });

    expect(editResponse.statusCode).toBe(404);
    expect(await fleet.broker.pullRecords('expense')).toEqual([expense]);
  });

  test('a second broker can edit an expense and open its receipt', async () => {
    const fleet = await createFleet(server);
    const secondBroker = await inviteMember(fleet.broker, 'broker');
    const expense = await addExpense(fleet, { receiptPath: await uploadPhoto(fleet.broker) });

    const edited = await secondBroker.fetchBody('PUT', `/expenses/${expense.id}`, { ...expense, amount: '90' });

    expect(edited).toEqual({ ...expense, amount: '90.00' });
    expect((await secondBroker.sendRequest('GET', `/${expense.receiptPath}`)).statusCode).toBe(200);
  });

  test('another user’s file is refused as a receipt', async () => {
    const { broker, driver } = await createFleet(server);

    const response = await broker.sendRequest(
      'POST',
      '/expenses',
      buildExpense({ receiptPath: await uploadPhoto(driver) }),
    );

    expect(response.statusCode).toBe(403);
  });
});

describe('a repair’s invoice', () => {
  function changeStatus(fleet, change) {
    return fleet.broker.fetchBody('POST', `${fleet.requestPath}/status`, change);
  }

  async function createInvoicedFleet() {
    const fleet = await createRepairFleet(server);
    await changeStatus(fleet, { status: 'done', invoiceAmount: '342.15' });
    const [expense] = await fleet.broker.pullRecords('expense');
    return { ...fleet, expense, expensePath: `/expenses/${expense.id}` };
  }

  test('creates an expense for its truck', async () => {
    const { expense, truck } = await createInvoicedFleet();

    expect(expense).toMatchObject({
      category: 'repairs',
      amount: '342.15',
      date: '2027-01-08',
      truckId: truck.id,
      notes: 'Air leak at the trailer',
    });
  });

  test('when corrected, updates that expense and keeps its edited date', async () => {
    const fleet = await createInvoicedFleet();
    await fleet.broker.fetchBody('PUT', fleet.expensePath, { ...fleet.expense, date: '2027-01-02' });

    await changeStatus(fleet, { status: 'done', invoiceAmount: '350' });

    expect(await fleet.broker.pullRecords('expense')).toMatchObject([{ amount: '350.00', date: '2027-01-02' }]);
  });

  test.each([{ status: 'open' }, { status: 'done', invoiceAmount: '0' }])('loses its expense on %j', async (change) => {
    const fleet = await createInvoicedFleet();

    await changeStatus(fleet, change);

    expect(await fleet.broker.pullRecords('expense')).toEqual([]);
  });

  test('remains as an ordinary expense after the request is deleted', async () => {
    const { broker, requestPath } = await createInvoicedFleet();

    await broker.fetchBody('DELETE', requestPath);

    expect(await broker.pullRecords('expense')).toMatchObject([{ amount: '342.15', repairRequestId: null }]);
  });

  test('cannot be changed or deleted through its expense', async () => {
    const { broker, expense, expensePath } = await createInvoicedFleet();

    const editResponse = await broker.sendRequest('PUT', expensePath, { ...expense, amount: '1' });
    const deleteResponse = await broker.sendRequest('DELETE', expensePath);

    expect([editResponse.body.code, deleteResponse.body.code]).toEqual(['EXPENSE_FROM_REPAIR', 'EXPENSE_FROM_REPAIR']);
  });
});
