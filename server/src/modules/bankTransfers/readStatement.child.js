// The child process of parseBankStatement.ts, which declares the type of a chunk.
import { assertWithinLimit, TaskError } from '../../childProcesses/childTask.js';
import { decodeText } from '../../childProcesses/decodeText.js';

const CHUNK_LENGTH = 200;

function createFormatError(message, details) {
  return new TaskError({ code: 'statement_unreadable', message, details });
}

/** Returns the statement's own accounts, and the first non-empty value of each key of a document. */
function parseSections(text) {
  const lines = text.trim().split(/\r\n?|\n/);
  if (lines[0].trim() !== '1CClientBankExchange') {
    throw createFormatError('The first line is not 1CClientBankExchange');
  }

  const accounts = new Set();
  const documents = [];
  let fields = null;
  for (const line of lines) {
    const [rawKey] = line.split('=', 1);
    const key = rawKey.trim();
    const value = line.slice(rawKey.length + 1).trim();

    if (key === 'СекцияДокумент') {
      fields = new Map();
      documents.push(fields);
    } else if (key === 'КонецДокумента') {
      fields = null;
    } else if (fields && value && !fields.has(key)) {
      fields.set(key, value);
    } else if (key === 'РасчСчет' && value) {
      accounts.add(value);
    }
  }

  if (fields || accounts.size + documents.length === 0) {
    throw createFormatError('The file ends inside a document, or has no account and no document');
  }
  return { accounts, documents };
}

function getAccount(fields, party) {
  return fields.get(`${party}Счет`) ?? fields.get(`${party}РасчСчет`) ?? '';
}

/** A statement can cover a second account of the shop, which only the recipient's INN confirms. */
function isIncoming(fields, accounts, shop) {
  const account = getAccount(fields, 'Получатель');
  if (shop.bank_account === '') {
    return accounts.has(account);
  }
  return (
    account === shop.bank_account ||
    (accounts.has(account) && fields.get('ПолучательИНН') === shop.tax_id)
  );
}

/** Converts `DD.MM.YYYY`. Returns undefined for anything but a calendar date. */
function parseDate(text = '') {
  const date = text.replace(/^(\d\d)\.(\d\d)\.(20\d\d)$/, '$3-$2-$1');

  return date !== text && new Date(date).toJSON()?.startsWith(date) ? date : undefined;
}

function parseKopecks(text = '') {
  const match = /^(\d{1,12})(?:[.,](\d{1,2}))?$/.exec(text.replace(/\s/g, ''));

  return match ? Number(match[1] + (match[2] ?? '').padEnd(2, '0')) : undefined;
}

/** A cut can split a surrogate pair, whose half `POST /bank-transfers` would reject. */
function truncateText(text, maxLength) {
  return text.slice(0, maxLength).toWellFormed();
}

function readDocument(fields, maxLengths) {
  const number = truncateText(fields.get('Номер') ?? '', maxLengths.number);
  const documentDate = parseDate(fields.get('Дата'));
  const date = parseDate(fields.get('ДатаПоступило')) ?? documentDate;
  const amount = parseKopecks(fields.get('Сумма'));
  if (date === undefined || amount === undefined) {
    throw createFormatError(`Document ${number} has an invalid date or amount`, { number });
  }

  const payerName = fields.get('Плательщик1') ?? fields.get('Плательщик') ?? '';
  const purpose = fields.get('НазначениеПлатежа') ?? fields.get('НазначениеПлатежа1') ?? '';
  return {
    number,
    date,
    document_date: documentDate ?? date,
    amount,
    payer_name: payerName.replace(/^(ИНН\s*)?\d{10,12}[,\s]*/, '').slice(0, maxLengths.name),
    payer_tax_id: (fields.get('ПлательщикИНН') ?? '').slice(0, maxLengths.name),
    payer_account: truncateText(getAccount(fields, 'Плательщик'), maxLengths.account),
    purpose: truncateText(purpose, maxLengths.purpose),
  };
}

export default function* readIncomingDocuments({ bytes, shop, maxLengths }, limits) {
  const { accounts, documents } = parseSections(decodeText(bytes).replaceAll('\0', ''));
  const incomingDocuments = documents
    .filter((fields) => isIncoming(fields, accounts, shop))
    .map((fields) => readDocument(fields, maxLengths))
    .filter(({ amount }) => amount > 0);
  assertWithinLimit(limits, 'statement_transfers', incomingDocuments.length);

  for (let index = 0; index < incomingDocuments.length; index += CHUNK_LENGTH) {
    yield incomingDocuments.slice(index, index + CHUNK_LENGTH);
  }
}
