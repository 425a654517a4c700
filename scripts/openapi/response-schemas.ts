import path from 'node:path';
import ts from 'typescript';
import serverConfig from '../../apps/server/tsconfig.json' with { type: 'json' };
import baseConfig from '../../tsconfig.base.json' with { type: 'json' };
import { SchemaBuilder, type JsonSchema } from './type-schemas.ts';

const APP_PATH = path.join(import.meta.dirname, '../../apps/server/src/app.ts');
const ROUTE_FUNCTION_PATTERN = /\.(get|post|put|patch|delete)$/;

export interface ResponseSchemas {
  schemasByRoute: Record<string, JsonSchema>;
  /** The targets of each `$ref`. */
  schemasByName: Record<string, JsonSchema>;
}

function findInitializer(checker: ts.TypeChecker, identifier: ts.Identifier): ts.Expression | undefined {
  const symbol = checker.getSymbolAtLocation(identifier);
  const isImported = symbol !== undefined && (symbol.flags & ts.SymbolFlags.Alias) !== 0;
  const declaration = (isImported ? checker.getAliasedSymbol(symbol) : symbol)?.valueDeclaration;
  return declaration && ts.isVariableDeclaration(declaration) ? declaration.initializer : undefined;
}

/** Lists the values of a route's path expression. `PATHS[type]` has every value of the constant `PATHS`. */
function listPaths(checker: ts.TypeChecker, node: ts.Node): string[] {
  if (ts.isStringLiteralLike(node)) {
    return [node.text];
  }
  if (ts.isIdentifier(node)) {
    const initializer = findInitializer(checker, node);
    return initializer ? listPaths(checker, initializer) : [];
  }
  if (ts.isElementAccessExpression(node)) {
    return listPaths(checker, node.expression);
  }
  if (ts.isObjectLiteralExpression(node)) {
    return node.properties
      .filter(ts.isPropertyAssignment)
      .flatMap(({ initializer }) => listPaths(checker, initializer));
  }
  if (ts.isTemplateExpression(node)) {
    let prefixes = [node.head.text];
    for (const { expression, literal } of node.templateSpans) {
      prefixes = prefixes.flatMap((prefix) =>
        listPaths(checker, expression).map((text) => prefix + text + literal.text),
      );
    }
    return prefixes;
  }
  return [];
}

/** Finds each call such as `app.get(path, options, handler)`. Returns what the handlers resolve to, by route key. */
function collectResultTypes(program: ts.Program): Map<string, ts.Type | undefined> {
  const checker = program.getTypeChecker();
  const typesByRoute = new Map<string, ts.Type | undefined>();

  function addRoutes({ expression, arguments: [pathNode, ...otherNodes] }: ts.CallExpression): void {
    const method = ROUTE_FUNCTION_PATTERN.exec(expression.getText())?.[1];
    const handlerNode = otherNodes.at(-1);
    if (method === undefined || pathNode === undefined || handlerNode === undefined) {
      return;
    }
    const [signature] = checker.getTypeAtLocation(handlerNode).getCallSignatures();
    for (const routePath of listPaths(checker, pathNode)) {
      typesByRoute.set(
        `${method.toUpperCase()} ${routePath}`,
        signature && checker.getAwaitedType(signature.getReturnType()),
      );
    }
  }

  function visitNode(node: ts.Node): void {
    if (ts.isCallExpression(node)) {
      addRoutes(node);
    }
    node.forEachChild(visitNode);
  }

  program
    .getSourceFiles()
    .filter((file) => file.fileName.endsWith('.routes.ts'))
    .forEach(visitNode);
  return typesByRoute;
}

/** Derives the schema of each of `routeKeys`, such as "GET /loads/:id", from its handler's return type. */
export function buildResponseSchemas(routeKeys: string[]): ResponseSchemas {
  const compilerOptions = { ...baseConfig.compilerOptions, ...serverConfig.compilerOptions };
  const { options } = ts.convertCompilerOptionsFromJson(compilerOptions, import.meta.dirname);
  const program = ts.createProgram([APP_PATH], options);
  const typesByRoute = collectResultTypes(program);
  const builder = new SchemaBuilder(program.getTypeChecker());

  const schemasByRoute: Record<string, JsonSchema> = {};
  for (const routeKey of routeKeys) {
    const type = typesByRoute.get(routeKey);
    if (type === undefined) {
      throw new Error(`No *.routes.ts file has a handler for routeKey=${routeKey}`);
    }
    schemasByRoute[routeKey] = builder.buildSchema(type);
  }
  return { schemasByRoute, schemasByName: builder.schemasByName };
}
