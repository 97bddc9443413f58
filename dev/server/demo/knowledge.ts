import { randomUUID } from 'node:crypto';
import { acknowledgeDoc } from '@domkrat/server/modules/knowledge/acknowledgeDoc';
import { createDoc } from '@domkrat/server/modules/knowledge/createDoc';
import { DOCS } from './data/docs';
import { EMPLOYEE_KEYS, scheduleWrite, type DemoShop } from './demoShop';
import { addWorkingHours, getPastTime } from './demoTime';

export function scheduleDocs(shop: DemoShop): void {
  for (const [docIndex, doc] of DOCS.entries()) {
    const id = randomUUID();
    const publishedAt = getPastTime(shop, 90 - docIndex * 11, 10);
    scheduleWrite(shop, publishedAt, 'director', (context) => createDoc(context, { ...doc, id }));

    if (doc.requires_ack) {
      for (const [index, employeeKey] of EMPLOYEE_KEYS.entries()) {
        scheduleWrite(shop, addWorkingHours(publishedAt, index * 1.3), employeeKey, (context) =>
          acknowledgeDoc(context, id, { version: 1 }),
        );
      }
    }
  }
}
