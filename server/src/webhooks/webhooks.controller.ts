import { Body, Controller, Delete, Get, HttpStatus, Param, Post, Put, Query } from '@nestjs/common';
import { Access, type Caller, CurrentCaller } from '../auth/access.js';
import type { Page } from '../http/pagination.js';
import { type IdParams, idParamsSchema } from '../http/primitives.js';
import { Returns, ReturnsNoContent } from '../http/responses.js';
import { DeliveriesService } from './deliveries.service.js';
import {
  type Delivery,
  type DeliveryDetail,
  deliveryDetailSchema,
  deliveryPageSchema,
  type DeliveryQuery,
  deliveryQuerySchema,
  type Webhook,
  type WebhookInput,
  webhookInputSchema,
  webhookListSchema,
  type WebhookSecret,
  webhookSecretSchema,
} from './webhooks.schemas.js';
import { WebhooksService } from './webhooks.service.js';

@Controller('admin')
@Access('admin')
export class WebhooksController {
  constructor(
    private readonly webhooks: WebhooksService,
    private readonly deliveries: DeliveriesService,
  ) {}

  @Get('webhooks')
  @Returns(webhookListSchema)
  async listWebhooks(@CurrentCaller() caller: Caller): Promise<{ items: Webhook[] }> {
    return { items: await this.webhooks.listWebhooks(caller.orgId) };
  }

  @Post('webhooks')
  @Returns(webhookSecretSchema, HttpStatus.CREATED)
  createWebhook(
    @CurrentCaller() caller: Caller,
    @Body({ schema: webhookInputSchema }) body: WebhookInput,
  ): Promise<WebhookSecret> {
    return this.webhooks.createWebhook(caller, body);
  }

  @Put('webhooks/:id')
  @ReturnsNoContent()
  updateWebhook(
    @CurrentCaller() caller: Caller,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Body({ schema: webhookInputSchema }) body: WebhookInput,
  ): Promise<void> {
    return this.webhooks.updateWebhook(caller, id, body);
  }

  @Delete('webhooks/:id')
  @ReturnsNoContent()
  deleteWebhook(
    @CurrentCaller() caller: Caller,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<void> {
    return this.webhooks.deleteWebhook(caller, id);
  }

  @Post('webhooks/:id/secret')
  @Returns(webhookSecretSchema)
  replaceWebhookSecret(
    @CurrentCaller() caller: Caller,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<WebhookSecret> {
    return this.webhooks.replaceSecret(caller, id);
  }

  @Post('webhooks/:id/test')
  @Returns(deliveryDetailSchema, HttpStatus.ACCEPTED)
  sendTestEvent(
    @CurrentCaller() caller: Caller,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<DeliveryDetail> {
    return this.deliveries.sendTestEvent(caller.orgId, id);
  }

  @Get('webhook-deliveries')
  @Returns(deliveryPageSchema)
  listDeliveries(
    @CurrentCaller() caller: Caller,
    @Query({ schema: deliveryQuerySchema }) query: DeliveryQuery,
  ): Promise<Page<Delivery>> {
    return this.deliveries.listDeliveries(caller.orgId, query);
  }

  @Get('webhook-deliveries/:id')
  @Returns(deliveryDetailSchema)
  getDelivery(
    @CurrentCaller() caller: Caller,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<DeliveryDetail> {
    return this.deliveries.getDelivery(caller.orgId, id);
  }

  @Post('webhook-deliveries/:id/redeliver')
  @Returns(deliveryDetailSchema, HttpStatus.ACCEPTED)
  redeliverEvent(
    @CurrentCaller() caller: Caller,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<DeliveryDetail> {
    return this.deliveries.redeliverEvent(caller.orgId, id);
  }
}
