// The child process of readElectronicNote.ts, which declares the type of the only chunk.
import { XMLParser } from 'fast-xml-parser';
import { decodeText } from '../../../childProcesses/decodeText.js';

const ROUBLE_CODE = '643';
const SERVICE_KINDS = ['2', '3'];
const MAX_ATTRIBUTE_LENGTH = 2000;

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '@',
  parseTagValue: false,
  // Decodes numeric character references.
  htmlEntities: true,
  isArray: (name) => name === 'СведТов' || name === 'СвПрод',
});

/** Returns undefined for malformed XML, and for a DTD, which could declare entities. */
function parseXml(text) {
  try {
    return /<!DOCTYPE/i.test(text) ? undefined : parser.parse(text.trimStart(), true);
  } catch {
    return undefined;
  }
}

function getAttribute(element, name) {
  return (element?.[`@${name}`] ?? '').slice(0, MAX_ATTRIBUTE_LENGTH);
}

function readSeller(identity) {
  const company = identity?.СвЮЛУч;
  const person = identity?.СвИП ?? identity?.СвФЛУч ?? identity?.СвФЛУчастФХЖ;
  const nameParts = ['Фамилия', 'Имя', 'Отчество'].map((name) => getAttribute(person?.ФИО, name));

  return {
    sellerName:
      getAttribute(company, 'НаимОрг') || [identity?.СвИП ? 'ИП' : '', ...nameParts].join(' '),
    sellerTaxId: getAttribute(company, 'ИННЮЛ') || getAttribute(person, 'ИННФЛ'),
  };
}

function readLine(line) {
  const details = line.ДопСведТов;
  const vat = line.СумНал?.СумНал;
  // Of two names, the first is that of version 5.03 and the second that of 5.01.
  const [origin] = [line.СвДТ ?? line.СвТД].flat();

  return {
    name: getAttribute(line, 'НаимТов'),
    sku: getAttribute(details, 'АртикулТов') || getAttribute(details, 'КодТов'),
    gtin: getAttribute(details, 'ГТИН'),
    unit: getAttribute(line, 'НаимЕдИзм') || getAttribute(details, 'НаимЕдИзм'),
    unitCode: getAttribute(line, 'ОКЕИ_Тов'),
    qty: getAttribute(line, 'КолТов'),
    grossAmount: getAttribute(line, 'СтТовУчНал'),
    netAmount: getAttribute(line, 'СтТовБезНДС'),
    vat: typeof vat === 'string' ? vat.slice(0, MAX_ATTRIBUTE_LENGTH) : '',
    countryCode: getAttribute(origin, 'КодПроисх'),
    customsDeclaration: getAttribute(origin, 'НомерДТ') || getAttribute(origin, 'НомерТД'),
    isService: SERVICE_KINDS.includes(getAttribute(details, 'ПрТовРаб')),
    isMarked: details?.НомСредИдентТов !== undefined,
  };
}

function findUnsupportedReason(xml) {
  if (!xml) return 'malformed_xml';
  if (xml.Файл?.ИнфПок !== undefined) return 'buyer_reply';

  const document = xml.Файл?.Документ;
  if (document?.СвКСчФ !== undefined) return 'adjustment';
  if (!document?.СвСчФакт) return 'other_xml';
  if (!document.ТаблСчФакт?.СведТов) return 'no_lines';

  const currencyCode = getAttribute(document.СвСчФакт.ДенИзм ?? document.СвСчФакт, 'КодОКВ');
  return currencyCode && currencyCode !== ROUBLE_CODE ? 'foreign_currency' : undefined;
}

export default function* readDocument({ bytes, lineLimit }) {
  const xml = parseXml(decodeText(bytes));
  const unsupportedReason = findUnsupportedReason(xml);
  if (unsupportedReason) {
    yield { unsupportedReason };
    return;
  }

  // Of two names, the first is that of version 5.03 and the second that of 5.01.
  const { СвСчФакт: heading, ТаблСчФакт: table } = xml.Файл.Документ;
  yield {
    number: getAttribute(heading, 'НомерДок') || getAttribute(heading, 'НомерСчФ'),
    date: getAttribute(heading, 'ДатаДок') || getAttribute(heading, 'ДатаСчФ'),
    revisionNumber:
      getAttribute(heading.ИспрДок, 'НомИспр') || getAttribute(heading.ИспрСчФ, 'НомИспрСчФ'),
    ...readSeller(heading.СвПрод?.[0].ИдСв),
    total: getAttribute(table.ВсегоОпл, 'СтТовУчНалВсего'),
    lines: table.СведТов.slice(0, lineLimit).map(readLine),
  };
}
