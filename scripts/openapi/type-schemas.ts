import ts from 'typescript';

export type JsonSchema = Record<string, unknown>;

const PRIMITIVE_SCHEMAS: [ts.TypeFlags, JsonSchema][] = [
  [ts.TypeFlags.StringLike, { type: 'string' }],
  [ts.TypeFlags.Number, { type: 'number' }],
  [ts.TypeFlags.Boolean, { type: 'boolean' }],
  [ts.TypeFlags.Null, { type: 'null' }],
  [ts.TypeFlags.NonPrimitive, { type: 'object' }],
  [ts.TypeFlags.Unknown, {}],
];

function listUnionMembers(type: ts.Type): ts.Type[] {
  return type.isUnion() ? type.types : [type];
}

function isUndefinedType(type: ts.Type): boolean {
  return (type.flags & ts.TypeFlags.Undefined) !== 0;
}

/** Returns the name of an interface or type alias that has no type arguments. */
function findTypeName(type: ts.Type): string | undefined {
  if (type.aliasSymbol !== undefined) {
    return type.aliasTypeArguments === undefined ? type.aliasSymbol.name : undefined;
  }
  return type.isClassOrInterface() ? type.symbol.name : undefined;
}

/** Describes in JSON Schema what `JSON.stringify` writes for the values of a TypeScript type. */
export class SchemaBuilder {
  /** The targets of every `$ref` that `buildSchema` has returned. */
  readonly schemasByName: Record<string, JsonSchema> = {};
  private readonly typesByName = new Map<string, ts.Type>();
  private readonly checker: ts.TypeChecker;

  constructor(checker: ts.TypeChecker) {
    this.checker = checker;
  }

  buildSchema(type: ts.Type): JsonSchema {
    const name = findTypeName(type);
    if (name === undefined) {
      return this.buildInlineSchema(type);
    }
    if (!this.typesByName.has(name)) {
      this.typesByName.set(name, type);
      this.schemasByName[name] = this.buildInlineSchema(type);
    } else if (this.typesByName.get(name) !== type) {
      throw new Error(`Two response types have name=${name}`);
    }
    return { $ref: `#/components/schemas/${name}` };
  }

  private buildInlineSchema(type: ts.Type): JsonSchema {
    if (type.isLiteral()) {
      return { enum: [type.value] };
    }
    if (type.flags & ts.TypeFlags.BooleanLiteral) {
      return { enum: [this.checker.typeToString(type) === 'true'] };
    }
    const [, primitiveSchema] = PRIMITIVE_SCHEMAS.find(([flags]) => type.flags & flags) ?? [];
    if (primitiveSchema !== undefined) {
      return primitiveSchema;
    }
    if (type.isUnion()) {
      return this.buildUnionSchema(type);
    }
    const itemType = type.getNumberIndexType();
    if (itemType !== undefined && this.checker.isArrayLikeType(type)) {
      return { type: 'array', items: this.buildSchema(itemType) };
    }
    if (type.flags & (ts.TypeFlags.Object | ts.TypeFlags.Intersection)) {
      return this.buildObjectSchema(type);
    }
    throw new Error(`No JSON Schema for type=${this.checker.typeToString(type)}`);
  }

  private buildUnionSchema(type: ts.UnionType): JsonSchema {
    const valueType = type.getNonNullableType();
    if (valueType !== type) {
      const isNullable = type.types.some((member) => member.flags & ts.TypeFlags.Null);
      const valueSchema = this.buildSchema(valueType);
      return isNullable ? { anyOf: [valueSchema, { type: 'null' }] } : valueSchema;
    }
    return type.types.every((member) => member.isLiteral())
      ? { enum: type.types.map((member) => member.value).sort() }
      : { anyOf: type.types.map((member) => this.buildSchema(member)) };
  }

  private buildObjectSchema(type: ts.Type): JsonSchema {
    const properties: Record<string, JsonSchema> = {};
    const required: string[] = [];
    for (const property of type.getProperties()) {
      const propertyType = this.checker.getTypeOfSymbol(property);
      const members = listUnionMembers(propertyType);
      const description = ts.displayPartsToString(property.getDocumentationComment(this.checker)) || undefined;
      if (!members.every(isUndefinedType)) {
        properties[property.name] = { ...this.buildSchema(propertyType), description };
      }
      if (!members.some(isUndefinedType)) {
        required.push(property.name);
      }
    }
    const indexType = type.getStringIndexType();
    return { type: 'object', properties, required, additionalProperties: indexType && this.buildSchema(indexType) };
  }
}
