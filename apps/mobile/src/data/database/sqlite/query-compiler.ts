import type { SqlValue } from './sql-driver.ts';

export interface SqlCondition {
  text: string;
  parameters: SqlValue[];
}

export interface CompiledSelector extends SqlCondition {
  /** False when the condition selects a superset, which RxDB's matcher must then filter. */
  isExact: boolean;
}

const COMPARISON_OPERATORS: Record<string, string> = {
  $eq: '=',
  $ne: '<>',
  $gt: '>',
  $gte: '>=',
  $lt: '<',
  $lte: '<=',
};

/** SQLite uses an expression index only when a query repeats the expression, so both are built here. */
export function buildFieldExpression(field: string, primaryKey: string): string {
  if (field === primaryKey) {
    return 'id';
  }
  return field === '_deleted' ? 'deleted' : `json_extract(data, '$.${field.replaceAll("'", "''")}')`;
}

function isScalar(value: unknown): value is string | number | boolean {
  return ['string', 'number', 'boolean'].includes(typeof value);
}

function joinConditions(conditions: CompiledSelector[], operator: 'and' | 'or'): CompiledSelector {
  const identity = operator === 'and' ? '1' : '0';
  return {
    text: `(${conditions.map((condition) => condition.text).join(` ${operator} `) || identity})`,
    parameters: conditions.flatMap((condition) => condition.parameters),
    isExact: conditions.every((condition) => condition.isExact),
  };
}

const MATCH_ALL: CompiledSelector = { text: '1', parameters: [], isExact: false };

function compileOperator(expression: string, operator: string, operand: unknown): CompiledSelector {
  const sqlOperator = COMPARISON_OPERATORS[operator];
  if (sqlOperator !== undefined && isScalar(operand)) {
    const parameter = typeof operand === 'boolean' ? Number(operand) : operand;
    return { text: `${expression} ${sqlOperator} ?`, parameters: [parameter], isExact: true };
  }
  if (operator === '$in' && Array.isArray(operand) && operand.every(isScalar)) {
    return {
      text: `${expression} in (select value from json_each(?))`,
      parameters: [JSON.stringify(operand)],
      isExact: true,
    };
  }
  return MATCH_ALL;
}

/**
 * Compiles comparisons, `$in`, `$and` and `$or` on the fields of `fieldExpressions`. Those must be required scalars:
 * SQL and Mango disagree about arrays and missing values.
 */
export function compileSelector(selector: object, fieldExpressions: Map<string, string>): CompiledSelector {
  const conditions = Object.entries(selector).flatMap(([field, value]: [string, unknown]) => {
    if (field === '$and' || field === '$or') {
      const operands = (value as object[]).map((operand) => compileSelector(operand, fieldExpressions));
      return joinConditions(operands, field === '$and' ? 'and' : 'or');
    }
    const expression = fieldExpressions.get(field);
    if (expression === undefined) {
      return MATCH_ALL;
    }
    const operators = typeof value === 'object' && value !== null ? value : { $eq: value };
    return Object.entries(operators).map(([operator, operand]) => compileOperator(expression, operator, operand));
  });
  return joinConditions(conditions, 'and');
}
