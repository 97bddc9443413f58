import type { TemplateName } from '@domkrat/core/messages/templateDefinitions';

/** The templates that an employee sends from an order. */
export type OrderTemplateName = Extract<
  TemplateName,
  'car_ready' | 'instalment_reminder' | 'order_link'
>;
