import { deriveCheckId, deriveRecommendationId } from '@domkrat/core/inspections/identifiers';
import type { CheckFields } from '@domkrat/core/inspections/schemas';
import type { Answer } from '@domkrat/core/recommendations/schemas';
import type { WriteContext } from '@domkrat/server/context';
import { matchTenant } from '@domkrat/server/database/conditions';
import { inspectionTemplates } from '@domkrat/server/database/schema/inspections';
import { addCheckPhotos, updateCheck } from '@domkrat/server/modules/inspections/checkWrites';
import { listChecks } from '@domkrat/server/modules/inspections/queries';
import { passRemainingChecks } from '@domkrat/server/modules/inspections/remainingChecks';
import { startInspection } from '@domkrat/server/modules/inspections/startInspection';
import { updateTemplate } from '@domkrat/server/modules/inspections/templateWrites';
import { answerRecommendation } from '@domkrat/server/modules/offers/answerRecommendation';
import { recommendFinding } from '@domkrat/server/modules/offers/recommendFinding';
import { getRecommendation } from '@domkrat/server/modules/recommendations/queries';
import { WORN_PAD_SVG } from './data/drawings';
import { REPAIRS } from './data/repairs';
import { SERVICES, type DemoService } from './data/services';
import { scheduleWrite, type DemoShop } from './demoShop';
import { addMinutes, addWorkingHours, getPastTime } from './demoTime';
import { scheduleOrder, type DemoOrder } from './orders';
import { scheduleHandover } from './payments';
import { storePhoto } from './storePhoto';

interface DemoInspection {
  results: Record<
    string,
    Partial<CheckFields> & { answer?: Answer | 'pending'; photoSvg?: string }
  >;
  uncheckedSection?: string;
}

const LINKED_SERVICES: Partial<Record<string, DemoService>> = {
  'Колодки передние': SERVICES.frontPads,
  'Диски передние': SERVICES.brakeDiscs,
  'Колодки задние': SERVICES.rearPads,
  'Тормозная жидкость': SERVICES.brakeFluid,
  Амортизаторы: SERVICES.frontStruts,
  Сайлентблоки: SERVICES.bushings,
  'Шаровые опоры': SERVICES.ballJoint,
  'Стойки стабилизатора': SERVICES.stabiliserLinks,
  'Рулевые наконечники': SERVICES.tieRodEnds,
  'Подшипники ступиц': SERVICES.wheelBearing,
  'ШРУСы и пыльники': SERVICES.cvJoint,
  Антифриз: SERVICES.coolant,
  'Приводной ремень': SERVICES.driveBelt,
  'Воздушный фильтр': SERVICES.airFilter,
  Аккумулятор: SERVICES.battery,
  'Фары и фонари': SERVICES.bulbs,
  'Салонный фильтр': SERVICES.cabinFilter,
  'Индикаторы на панели': SERVICES.engineDiagnostics,
};

const EARLIER_INSPECTION: DemoInspection = {
  results: {
    'Колодки передние': { measurement: 6 },
    'Диски передние': { measurement: 24.8 },
    'Колодки задние': { measurement: 9 },
    Аккумулятор: { measurement: 12.7 },
  },
};

const CURRENT_INSPECTION: DemoInspection = {
  results: {
    'Колодки передние': {
      status: 'critical',
      measurement: 2,
      answer: 'pending',
      photoSvg: WORN_PAD_SVG,
    },
    'Диски передние': { status: 'warning', measurement: 24.1 },
    'Тормозная жидкость': { status: 'warning', comment: 'Много влаги', answer: 'approved' },
    'Колодки задние': { measurement: 7 },
    Амортизаторы: { status: 'warning', comment: 'Запотевает левый', answer: 'declined' },
    'Воздушный фильтр': { status: 'warning', comment: 'Забит пылью', answer: 'approved' },
  },
  uncheckedSection: 'Шины',
};

function listTemplates(
  context: WriteContext,
): Promise<(typeof inspectionTemplates.$inferSelect)[]> {
  return context.database
    .select()
    .from(inspectionTemplates)
    .where(matchTenant(context, inspectionTemplates));
}

async function linkServices(context: WriteContext): Promise<void> {
  for (const template of await listTemplates(context)) {
    const sections = template.sections.map(({ name, checks }) => ({
      name,
      checks: checks.map((check) => ({
        ...check,
        service_id: LINKED_SERVICES[check.name]?.id ?? null,
      })),
    }));
    await updateTemplate(context, template.id, { changed_fields: { sections } });
  }
}

async function fillInspection(
  context: WriteContext,
  order: DemoOrder,
  { results, uncheckedSection }: DemoInspection,
): Promise<void> {
  const template = (await listTemplates(context)).find(({ name }) => name === 'Осмотр при ТО');
  if (!template) {
    throw new Error('The default service inspection template does not exist');
  }
  const id = await startInspection(context, { order_id: order.id, template_id: template.id });

  for (const [name, { answer, photoSvg, ...changed_fields }] of Object.entries(results)) {
    const checkId = deriveCheckId(id, { name });
    await updateCheck(context, checkId, { changed_fields });

    if (photoSvg) await addCheckPhotos(context, checkId, [await storePhoto(context, photoSvg)]);
    if (answer) await recommendFinding(context, checkId, {});
    if (answer && answer !== 'pending') {
      const recommendation = await getRecommendation(context, deriveRecommendationId(checkId));
      await answerRecommendation(context, recommendation, { answer });
    }
  }

  const checkIds = (await listChecks(context, [id]))
    .filter((check) => check.section_name !== uncheckedSection)
    .map((check) => check.id);
  await passRemainingChecks(context, id, checkIds);
}

/** Inspects one of today's cars, which also has measurements from a visit half a year ago. */
export function scheduleInspections(shop: DemoShop, todayOrders: DemoOrder[]): void {
  const order = todayOrders.findLast(({ repairs }) => repairs.includes(REPAIRS.misfire));
  if (!order) {
    return;
  }

  const createdAt = getPastTime(shop, 190, 11);
  const repair = { ...REPAIRS.diagnostics, parts: [] };
  const earlierOrder = scheduleOrder(shop, {
    client: order.client,
    repairs: [repair],
    mechanic: 'sergey',
    createdAt,
  });

  scheduleWrite(shop, createdAt, 'director', linkServices);
  scheduleWrite(shop, addMinutes(createdAt, 20), 'sergey', (context) =>
    fillInspection(context, earlierOrder, EARLIER_INSPECTION),
  );
  scheduleHandover(shop, addMinutes(createdAt, 90), earlierOrder, 'card');
  scheduleWrite(shop, addWorkingHours(order.createdAt, 0.6), 'sergey', (context) =>
    fillInspection(context, order, CURRENT_INSPECTION),
  );
}
