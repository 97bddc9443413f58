import { html } from '@domkrat/core/common/html';
import { LEFT_PAGE_MARGIN_MM, PAGE_MARGIN_MM } from '../../../device/pageMargins';

// Documents are black on white in both themes, and stay legible on a monochrome printer.
export const PRINT_STYLES = html`<style>
  @page {
    size: A4;
    margin: ${PAGE_MARGIN_MM}mm;
    margin-left: ${LEFT_PAGE_MARGIN_MM}mm;
  }
  * {
    box-sizing: border-box;
  }
  body {
    margin: 0;
    font:
      9pt/1.3 Roboto,
      'Helvetica Neue',
      Arial,
      sans-serif;
    color: black;
    overflow-wrap: anywhere;
    print-color-adjust: exact;
    -webkit-print-color-adjust: exact;
  }
  h1 {
    margin: 10pt 0 2pt;
    font-size: 15pt;
  }
  h2 {
    margin: 9pt 0 3pt;
    font-size: 10pt;
    break-after: avoid;
  }
  p {
    margin: 0 0 3pt;
  }
  small {
    font-size: 7.5pt;
    color: dimgray;
  }
  table {
    width: 100%;
    border-collapse: collapse;
  }
  thead {
    display: table-header-group;
  }
  tr,
  .unbroken {
    break-inside: avoid;
  }
  th,
  td {
    padding: 2.5pt 5pt;
    border: 0.5pt solid gray;
    text-align: left;
    vertical-align: top;
  }
  thead th {
    background: whitesmoke;
    font-size: 8pt;
    white-space: nowrap;
  }
  .number {
    text-align: right;
    white-space: nowrap;
    font-variant-numeric: tabular-nums;
  }
  .narrow {
    width: 1%;
    white-space: nowrap;
  }
  .index {
    width: 22pt;
  }
  .detail {
    width: 104pt;
  }
  .quantity {
    width: 44pt;
  }
  .amount {
    width: 58pt;
  }
  .total {
    font-weight: 700;
    break-before: avoid;
  }
  .letterhead {
    display: flex;
    justify-content: space-between;
    gap: 18pt;
    padding-bottom: 6pt;
    border-bottom: 1.5pt solid;
  }
  .letterhead strong {
    flex: 2;
    font-size: 13pt;
  }
  .letterhead div {
    flex: 3;
    text-align: right;
    font-size: 8pt;
  }
  .columns {
    display: flex;
    gap: 18pt;
  }
  .columns > * {
    flex: 1;
    min-width: 0;
  }
  .diagram {
    display: flex;
    align-items: center;
    gap: 18pt;
    margin-top: 6pt;
  }
  .diagram svg {
    flex: none;
    width: 170pt;
  }
  .diagram text {
    font-size: 20px;
    font-weight: 700;
    text-anchor: middle;
    dominant-baseline: central;
  }
  .payment {
    display: flex;
    gap: 18pt;
    margin-top: 10pt;
  }
  .payment div {
    flex: none;
    width: 128pt;
    text-align: center;
  }
  .payment svg {
    margin-bottom: 6pt;
  }
  .poster {
    font-size: 18pt;
    text-align: center;
  }
  .poster h1 {
    margin: 60pt 0 12pt;
    font-size: 40pt;
  }
  .poster svg {
    display: block;
    width: 300pt;
    margin: 48pt auto;
  }
  .poster small {
    font-size: 14pt;
  }

  .fields th,
  .fields td {
    padding: 2pt 0;
    border-width: 0 0 0.5pt;
    border-color: lightgray;
  }
  .fields th {
    width: 96pt;
    padding-right: 6pt;
    font-weight: 400;
    color: dimgray;
  }
  .multiline,
  .fields td {
    white-space: pre-line;
  }
  .totals {
    width: 250pt;
    margin: 8pt 0 5pt auto;
  }
  .totals td {
    padding: 1pt 5pt;
    border: 0;
  }
  .totals .total {
    font-size: 11pt;
  }
  .signature {
    margin-top: 12pt;
  }
  .signature div {
    min-height: 28pt;
    padding-top: 15pt;
    border-bottom: 0.5pt solid;
    text-align: right;
  }
  .signature small {
    display: flex;
    justify-content: space-between;
  }
</style>`;
