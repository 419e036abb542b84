import type { INestApplication } from '@nestjs/common';
import { DocumentBuilder, type OpenAPIObject, SwaggerModule } from '@nestjs/swagger';
import type { WebhookEventType } from '@rondel/domain';
import { API_KEY_RATE_LIMIT } from '../api-keys/api-keys.service.js';
import { IntegrationApiModule } from './integration-api.module.js';

const DESCRIPTION = `Push work to the field and pull the results.

- **Keys.** An administrator issues one in the console, under Integrations. Send it as \`Authorization: Bearer <key>\`, or choose **Authorize** to try requests here.
- **Lists** return \`nextCursor\`. Pass it as \`cursor\` until it is null. To keep a copy up to date, follow the change feed.
- **Retries** are safe with an \`externalId\` or an \`Idempotency-Key\` header.
- **Errors** are RFC 9457 problem details, whose \`errors\` name each invalid field.
- **Rate limit.** ${API_KEY_RATE_LIMIT.maxRequests} requests in ${API_KEY_RATE_LIMIT.windowSeconds} seconds for each key, then 429 with \`Retry-After\`.

A key can never sign a form or verify an action.`;

const EVENT_SUMMARIES: Record<WebhookEventType, string> = {
  'form.submitted': 'A top-level form got its first signature, which locks the answers',
  'form.signed': 'A top-level form has every signature that it needs',
  'action.created': 'A rule, a person or the API raised an action',
  'action.done': 'An action was marked done',
  'action.verified': 'A lead verified an action',
  'action.reopened': 'A lead reopened an action',
  'action.overdue': 'An unfinished action passed its due time',
};

const REFERENCE_CSS = `
  .swagger-ui .topbar { display: none }
  .swagger-ui .wrapper { max-width: 1120px }
  .swagger-ui .info { margin: 40px 0 0 }
  .swagger-ui .info li { margin: 6px 0 }
  .swagger-ui .scheme-container { background: none; box-shadow: none; margin: 0; padding: 0 }`;

function describeWebhook(eventType: string, summary: string): OpenAPIObject['paths'][string] {
  const resourceName = eventType.startsWith('form.') ? 'FormResource' : 'ActionResource';
  const properties = {
    type: { type: 'string', enum: [eventType] },
    timestamp: { type: 'string', format: 'date-time' },
    data: { $ref: `#/components/schemas/${resourceName}` },
  };
  const schema = { type: 'object', properties, required: Object.keys(properties) };
  return {
    post: {
      summary,
      description:
        'Signed to the Standard Webhooks scheme, with the headers `webhook-id`, `webhook-timestamp` and `webhook-signature`.',
      requestBody: { required: true, content: { 'application/json': { schema } } },
      responses: { '2XX': { description: 'Acknowledges the event. Anything else is retried.' } },
    },
  };
}

/** Swagger UI builds its examples from `pattern`, which yields nonsense for ids and times. */
function removeFormatPatterns(document: OpenAPIObject): OpenAPIObject {
  const json = JSON.stringify(document, (_name, value: unknown) =>
    typeof value === 'object' && value !== null && 'format' in value
      ? { ...value, pattern: undefined }
      : value,
  );
  return JSON.parse(json);
}

export function createIntegrationDocument(app: INestApplication): OpenAPIObject {
  const description = new DocumentBuilder()
    .setOpenAPIVersion('3.1.0')
    .setTitle('Rondel API')
    .setDescription(DESCRIPTION)
    .setVersion('1')
    .addBearerAuth({ type: 'http', bearerFormat: 'API key' })
    .build();
  const document = SwaggerModule.createDocument(app, description, {
    include: [IntegrationApiModule],
    operationIdFactory: (_controllerName, methodName) => methodName,
  });
  const webhooks = Object.entries(EVENT_SUMMARIES).map(
    ([type, summary]) => [type, describeWebhook(type, summary)] as const,
  );
  return { ...removeFormatPatterns(document), webhooks: Object.fromEntries(webhooks) };
}

/** Serves `/v1/docs` and `/v1/openapi.json`. The document is built at the first request. */
export function serveApiReference(app: INestApplication): void {
  SwaggerModule.setup('v1/docs', app, () => createIntegrationDocument(app), {
    raw: ['json'],
    jsonDocumentUrl: 'v1/openapi.json',
    customSiteTitle: 'Rondel API',
    customCss: REFERENCE_CSS,
    // Without `validatorUrl`, Swagger UI loads a badge from swagger.io.
    swaggerOptions: { validatorUrl: null, defaultModelsExpandDepth: -1 },
  });
}
