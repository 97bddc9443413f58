import type { OrganisationResponseCode } from '@domkrat/core/organisations/contract';
import type { CodeMessages } from '../../api/codeMessage';

export const organisationCodeMessages: CodeMessages<OrganisationResponseCode> = {};
