import { expenseInputSchema, newExpenseSchema } from '@fuel-fleet/domain/expenses';
import { idParamsSchema } from '@fuel-fleet/domain/fields';
import type { Dependencies } from '../../dependencies.ts';
import { BROKERS } from '../../http/access-rules.ts';
import type { App } from '../../http/app-type.ts';
import { createExpense, editExpense, removeExpense } from './expenses.service.ts';

export function registerExpenseRoutes(app: App, dependencies: Dependencies): void {
  const config = { access: BROKERS };

  app.post('/expenses', { config, schema: { body: newExpenseSchema } }, ({ caller, body }) =>
    createExpense(dependencies, caller, body),
  );

  app.put(
    '/expenses/:id',
    { config, schema: { params: idParamsSchema, body: expenseInputSchema } },
    ({ caller, params, body }) => editExpense(dependencies, caller, params.id, body),
  );

  app.delete('/expenses/:id', { config, schema: { params: idParamsSchema } }, async ({ caller, params }, reply) => {
    await removeExpense(dependencies, caller, params.id);
    return reply.status(204).send();
  });
}
