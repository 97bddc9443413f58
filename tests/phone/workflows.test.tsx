import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';
import { createTestOrder } from '../support/orderFixtures';
import { openTestShift } from '../support/shiftFixtures';
import { requireData } from '../support/testClient';
import { fillField, listStringsOutsideText, openLink, pressText } from './support/actions';
import { launchApp } from './support/launchApp';
import { createTestAdmin, getVerificationCode } from './support/serverRequests';

// The link `more` causes a rendering error.
jest.mock('../../app/src/modules/more/screens/MoreScreen', () => ({
  MoreScreen() {
    throw new Error('Rendering failed');
  },
}));

let admin;
beforeEach(async () => {
  admin = await createTestAdmin();
});

async function signIn() {
  await fillField('Телефон или почта', admin.login);
  await pressText('Получить код');
  await screen.findByText('Введите код');
  await fillField('Код из сообщения', await getVerificationCode(admin.login));
}

it('signs in with a phone and its code', async () => {
  launchApp(null);

  await signIn();

  expect(await screen.findByText('Выручка сегодня')).toBeOnTheScreen();
});

it('creates an order for a new client', async () => {
  launchApp(admin.tokens, 'new-order');

  await fillField('Госномер', 'А123ВС77');
  await fillField('Телефон', '8 900 123-45-67');
  await fillField('Фамилия и имя', 'Фёдоров Игорь');
  await pressText('+ Своя работа');
  await fillField('Наименование', 'Замена масла');
  await fillField('Цена', '2000');
  await pressText('Добавить');
  await screen.findByText('Замена масла');
  await pressText('Принять');

  await waitFor(async () =>
    expect(await requireData(admin.get('/orders'))).toMatchObject([{ total: 200_000 }]),
  );
});

it('takes a cash payment and shows its fiscal receipt', async () => {
  await openTestShift(admin);
  const order = await createTestOrder(admin);
  launchApp(admin.tokens, `order/${order.id}`);

  fireEvent.press(await screen.findByLabelText(/^К оплате.*₽/));
  await pressText('Наличные');
  await pressText('Принять предоплату');

  await screen.findAllByText('Чек пробит');
  expect(listStringsOutsideText()).toEqual([]);
  expect(await requireData(admin.get(`/orders/${order.id}`))).toMatchObject({
    payments: [{ amount: 200_000 }],
  });
});

describe('a link', () => {
  it('opens after sign-in when it arrives on the sign-in screen', async () => {
    launchApp(null);
    await screen.findByText('Получить код');

    openLink('new-order');
    await signIn();

    expect(await screen.findByLabelText('Госномер')).toBeOnTheScreen();
  });

  it('closes the sheet of the screen that it covers', async () => {
    launchApp(admin.tokens, 'new-order');
    await pressText('+ Своя работа');
    const sheetField = await screen.findByLabelText('Наименование');

    openLink('notifications');

    await waitFor(() => expect(sheetField).not.toBeOnTheScreen());
  });
});

describe('a rendering error', () => {
  let consoleError;
  beforeEach(() => {
    // React logs each error that a boundary catches.
    consoleError = jest.spyOn(console, 'error').mockImplementation();
  });
  afterEach(() => consoleError.mockRestore());

  it('does not recur through the link that launched the app', async () => {
    launchApp(admin.tokens, 'more');

    await pressText('Продолжить работу');

    expect(await screen.findByText('Выручка сегодня')).toBeOnTheScreen();
  });

  it('does not stop the outbox from sending an edit made offline', async () => {
    launchApp(admin.tokens, 'client-form');
    await fillField('Фамилия и имя', 'Орлова Мария');
    const offlineRequest = jest.spyOn(axios, 'request').mockRejectedValue(new AxiosError());
    await pressText('Сохранить');
    await screen.findByText(/в очереди 1\sправка/);

    openLink('more');
    await screen.findByText('В приложении произошёл сбой');
    offlineRequest.mockRestore();

    await waitFor(async () =>
      expect(await requireData(admin.get('/sync'))).toMatchObject({
        changes: { clients: [{ name: 'Орлова Мария' }] },
      }),
    );
  });
});

describe('a server that refuses the app version', () => {
  let refusedRequest;
  beforeEach(() => {
    const response = { status: 426, data: { error: { code: 'app_update_required' } } };
    refusedRequest = jest
      .spyOn(axios, 'request')
      .mockRejectedValue(Object.assign(new AxiosError(), { response }));
    launchApp(admin.tokens);
  });
  afterEach(() => refusedRequest.mockRestore());

  it('makes the app ask for an update', async () => {
    expect(await screen.findByText('Обновите приложение')).toBeOnTheScreen();
  });

  it('lets the app continue once it accepts the version', async () => {
    await screen.findByText('Обновите приложение');

    refusedRequest.mockRestore();

    expect(await screen.findByText('Выручка сегодня')).toBeOnTheScreen();
  });
});
