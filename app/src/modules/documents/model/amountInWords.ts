import { convertToRoubles } from '@domkrat/core/common/money';
import { convert } from 'number-to-words-ru';

/** Formats kopecks as `Шесть тысяч семьсот восемьдесят три рубля 49 копеек`. */
export function formatAmountInWords(amount: number): string {
  return convert(convertToRoubles(amount).toFixed(2));
}
