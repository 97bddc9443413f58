// Each answer form carries the offer that the page showed, encrypted so that it cannot be altered.
import { offerSchema } from '@domkrat/core/recommendations/schemas';
import { z } from 'zod';
import { decryptText, encryptText } from '../../encryption';
import { ValidationError } from '../../errors';
import type { Services } from '../../services';

const claimsSchema = z.object({ recommendation_id: z.string(), offer: offerSchema });
type OfferClaims = z.output<typeof claimsSchema>;

export function createOfferToken({ settings }: Services, claims: OfferClaims): string {
  return encryptText(JSON.stringify(claims), settings.secretKey);
}

export function parseOfferToken({ settings }: Services, token: string): OfferClaims {
  try {
    return claimsSchema.parse(JSON.parse(decryptText(token, settings.secretKey)));
  } catch {
    throw new ValidationError('invalid_value', 'offer_token was not issued by this server');
  }
}
