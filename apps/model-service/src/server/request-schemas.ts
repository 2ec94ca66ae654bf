// JSON Schemas, which Fastify compiles. Their error messages name the property and never its value.

type JsonSchema = Record<string, unknown>;
type Properties = Record<string, JsonSchema>;

function createObjectSchema(required: Properties, optional: Properties = {}): JsonSchema {
  return { type: 'object', required: Object.keys(required), properties: { ...required, ...optional } };
}

const stringSchema = { type: 'string' };

const contextSchema = createObjectSchema({
  today: { type: 'string', format: 'date' },
  timeZone: stringSchema,
  locale: stringSchema,
  homeCurrency: { type: 'string', pattern: '^[A-Z]{3}$' },
  businessName: stringSchema,
  categories: {
    type: 'array',
    items: createObjectSchema({ id: stringSchema, name: stringSchema, kind: stringSchema }),
  },
  merchants: { type: 'array', items: createObjectSchema({ name: stringSchema, categoryId: stringSchema }) },
});

const optionsSchema = createObjectSchema(
  {},
  { password: stringSchema, dateOrder: { enum: ['dayFirst', 'monthFirst'] }, decimalSeparator: { enum: ['.', ','] } },
);

const fileInputSchema = createObjectSchema(
  { kind: { enum: ['image', 'pdf', 'csv'] }, base64: stringSchema },
  { options: optionsSchema },
);

const textInputSchema = createObjectSchema({ kind: { const: 'text' }, text: stringSchema });

export const extractionRequestSchema = createObjectSchema({
  input: { oneOf: [fileInputSchema, textInputSchema] },
  context: contextSchema,
});

export const transcriptionRequestSchema = createObjectSchema({ audioBase64: stringSchema, context: contextSchema });

const assistantContextSchema = createObjectSchema({
  today: { type: 'string', format: 'date' },
  categories: { type: 'array' },
  tags: { type: 'array' },
  merchants: { type: 'array' },
});

export const interpretationRequestSchema = createObjectSchema({
  question: stringSchema,
  context: assistantContextSchema,
});

export const answerRequestSchema = createObjectSchema({
  question: stringSchema,
  aggregates: createObjectSchema({
    query: { type: 'object' },
    totals: { type: 'object' },
    context: assistantContextSchema,
  }),
});
