import { stackScreens } from '@domkrat/app/root/manifests';
import { SkeletonList } from '@domkrat/app/ui';
import { screen, waitFor } from '@testing-library/react-native';
import { listStringsOutsideText, reportLayouts } from './support/actions';
import { launchApp } from './support/launchApp';
import { server } from './support/serverRequests';

const TABS = [
  { name: 'Home', path: '' },
  { name: 'Board', path: 'board' },
  { name: 'Orders', path: 'orders' },
  { name: 'Stock', path: 'stock' },
  { name: 'Clients', path: 'clients' },
  { name: 'More', path: 'more' },
];

const FAILURE_TITLE_PATTERN = /^(Данные не найдены|Раздел закрыт|Не удалось загрузить)$/;

const { linkParameters } = server;
const PARAMETER_OVERRIDES = {
  Refund: { orderId: linkParameters.paidOrderId },
  SupplierOrder: { orderId: linkParameters.supplierOrderId },
};

function fillLinkPath(screenName: string, path: string) {
  const parameters = { ...linkParameters, ...PARAMETER_OVERRIDES[screenName] };

  return path.replace(/:(\w+)/g, (_match, name) => {
    if (!parameters[name]) throw new Error(`serveDemoShop.ts selects no value for ${name}`);
    return parameters[name];
  });
}

function isScreenLoaded(screenName: string) {
  const routeNodes = screen.UNSAFE_root.findAll((node) => node.props.route?.name === screenName);
  const skeletons = screen.UNSAFE_queryAllByType(SkeletonList);

  // A skeleton of one row stands for a list's next page, which loads only after scrolling.
  return routeNodes.length > 0 && skeletons.every(({ props }) => props.rowCount === 1);
}

it.each([...TABS, ...stackScreens])('$name renders the demo shop', async ({ name, path }) => {
  const consoleError = jest.spyOn(console, 'error');
  const { recordError } = launchApp(server.directorTokens, fillLinkPath(name, path));

  await waitFor(() => expect(recordError.mock.calls.length > 0 || isScreenLoaded(name)).toBe(true));
  reportLayouts();

  expect(recordError.mock.calls.map(([error]) => error.stack)).toEqual([]);
  expect(consoleError).not.toHaveBeenCalled();
  expect(screen.queryByText(FAILURE_TITLE_PATTERN)).not.toBeOnTheScreen();
  expect(listStringsOutsideText()).toEqual([]);
});
