import { dueServiceEndpoints } from '@domkrat/core/dueServices/endpoints';
import { isOrderFinished } from '@domkrat/core/orders/orderStatus';
import { getRowById } from '../../database/rowsById';
import { vehicles } from '../../database/schema/clients';
import { workOrders } from '../../database/schema/orders';
import { defineListRoute, defineReadRoute } from '../../http/defineRoute';
import { listVehiclesWithDeclinedWork } from './listDeclinedWork';
import { listVehiclesWithDueServices } from './listDueVehicles';
import { loadDueServices } from './loadDueServices';

export const dueServiceRoutes = [
  defineReadRoute({
    ...dueServiceEndpoints.listVehicleDueServices,
    summary: "List the next due date of each periodic service in a vehicle's history",
    permission: 'authenticated',
    async read(context, { params }) {
      const vehicle = await getRowById(context, vehicles, params.id);
      return loadDueServices(context, [vehicle.id]);
    },
  }),

  defineReadRoute({
    ...dueServiceEndpoints.listOrderDueServices,
    summary: "List the due services that an order's completion act prints",
    permission: 'authenticated',
    async read(context, { params }) {
      const order = await getRowById(context, workOrders, params.id);
      return order.vehicle_id && !isOrderFinished(order)
        ? loadDueServices(context, [order.vehicle_id], order.id)
        : (order.handover_snapshot?.due_services ?? []);
    },
  }),

  defineListRoute({
    ...dueServiceEndpoints.listVehiclesWithDueServices,
    summary: 'List the vehicles with a due service and no booking or open order',
    permission: 'marketing.manage',
    list: (context, { query }) => listVehiclesWithDueServices(context, query),
  }),

  defineListRoute({
    ...dueServiceEndpoints.listVehiclesWithDeclinedWork,
    summary: 'List the vehicles with declined urgent work and no booking or open order',
    permission: 'marketing.manage',
    list: (context, { query }) => listVehiclesWithDeclinedWork(context, query),
  }),
];
