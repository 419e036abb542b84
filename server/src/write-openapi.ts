import { ModulesContainer, NestFactory } from '@nestjs/core';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import { DocumentBuilder, type OpenAPIObject, SwaggerModule } from '@nestjs/swagger';
import { writeFile } from 'node:fs/promises';
import { AppModule } from './app.module.js';
import { createIntegrationDocument } from './integration-api/api-reference.js';
import { IntegrationApiModule } from './integration-api/integration-api.module.js';

function writeDocument(fileName: string, document: OpenAPIObject): Promise<void> {
  return writeFile(
    new URL(`../${fileName}`, import.meta.url),
    `${JSON.stringify(document, null, 2)}\n`,
  );
}

// Preview mode instantiates no provider, so this needs no configuration and no database.
const app = await NestFactory.create(AppModule, new FastifyAdapter(), {
  preview: true,
  logger: ['error'],
});
const description = new DocumentBuilder()
  .setOpenAPIVersion('3.1.0')
  .setTitle('Rondel')
  .setDescription('The API of the phone app and the console.')
  .setVersion('1')
  .addBearerAuth()
  .build();
const appDocument = SwaggerModule.createDocument(app, description, {
  include: [...app.get(ModulesContainer).values()]
    .map(module => module.metatype)
    .filter(module => module !== IntegrationApiModule),
  operationIdFactory: (_controllerName, methodName) => methodName,
});
await writeDocument('openapi.json', appDocument);
await writeDocument('openapi-v1.json', createIntegrationDocument(app));
