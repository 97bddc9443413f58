import type { StockResponseCode } from '@domkrat/core/stock/contract';
import type { CodeMessages } from '../../api/codeMessage';

export const stockCodeMessages: CodeMessages<StockResponseCode> = {};
